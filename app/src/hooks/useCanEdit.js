import { useConnection } from "~/stores";

/** Creating and editing need the server; reading does not. */
export default function useCanEdit() {
  return useConnection((state) => state.online);
}

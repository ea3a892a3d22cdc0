import useAction from "~/hooks/useAction";
import { watchPath } from "~/hooks/useWatch";
import api from "~/network/api";

/** The action that removes one of a watch's `ignores`, given its id. */
export default function useStopIgnoring(watch) {
  return useAction((id) => api.delete(`${watchPath(watch.id)}/ignores/${id}`));
}

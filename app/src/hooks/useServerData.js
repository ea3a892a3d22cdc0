import { useQuery } from "@tanstack/react-query";

import api from "~/network/api";

import useLiveQueryOptions from "./useLiveQueryOptions";

/**
 * The answer to `GET path`. Options: `params`, `refetchOn`, `enabled`,
 * `refetchInterval`, `load` where another module makes the request, and
 * `fallback`, which gives what to show when nothing was saved and it fails.
 */
export default function useServerData(path, options = {}) {
  const { data, error, refetch } = useQuery({
    ...useLiveQueryOptions(path, "one", options),
    refetchInterval: options.refetchInterval,
    queryFn: options.load ?? (() => api.get(path, options.params)),
  });
  const known = error ? (data ?? options.fallback?.()) : data;

  return {
    // A saved answer outlives any failure but "it no longer exists".
    data: error?.status === 404 ? undefined : known,
    error,
    refresh: () => refetch(),
  };
}

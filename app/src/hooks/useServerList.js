import { useInfiniteQuery } from "@tanstack/react-query";

import api from "~/network/api";

import useLiveQueryOptions from "./useLiveQueryOptions";

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** Like `useServerData`, for `{items, nextCursor}`: `data` is the items so far. */
export default function useServerList(path, options = {}) {
  const query = useInfiniteQuery({
    ...useLiveQueryOptions(path, "list", options),
    queryFn: ({ pageParam }) =>
      api.get(path, { ...options.params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  });

  return {
    data: query.data,
    error: query.error,
    refresh: () => query.refetch(),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
    },
  };
}

import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

const NO_PAGES = [];

/** Runs an infinite query whose pages are `{items, nextCursor}`, and flattens its items. */
export function usePagedList(queryOptions) {
  // Tabs stay mounted, and refetching a hidden list after each delivery would waste mobile data.
  const query = useInfiniteQuery({ ...queryOptions, subscribed: useIsFocused() });
  const pages = query.data?.pages ?? NO_PAGES;
  const items = useMemo(() => pages.flatMap((page) => page.items), [pages]);

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    pages,
    items,
    isPending: query.isPending,
    error: query.isFetchNextPageError ? null : query.error,
    refetch: query.refetch,
    loadNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
  };
}

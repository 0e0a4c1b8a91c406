import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useApiQuery } from "./useApiQuery.js";
import { useUrlFilters } from "./useUrlFilters.js";

/**
 * Reads the page of the list at `path` whose cursor is in the URL. Returns `{query, items, pager}`.
 * Two lists on one page need a `cursorParameter` each.
 */
export function usePagedList(path, filters, { cursorParameter = "cursor" } = {}) {
  const [{ [cursorParameter]: cursor }, setFilters] = useUrlFilters({ [cursorParameter]: "" });
  // The API pages forward only, so each visited cursor remembers its predecessor.
  const [previousCursors, setPreviousCursors] = useState({});
  const query = useApiQuery(path, { ...filters, cursor }, { placeholderData: keepPreviousData });
  const nextCursor = query.data?.nextCursor;
  const showPage = (pageCursor) => setFilters({ [cursorParameter]: pageCursor });

  const pager = {
    isFirstPage: cursor === "",
    hasPreviousPage: Object.hasOwn(previousCursors, cursor),
    hasNextPage: Boolean(nextCursor),
    showFirstPage: () => showPage(""),
    showPreviousPage: () => showPage(previousCursors[cursor]),
    showNextPage() {
      if (query.isPlaceholderData) return; // `nextCursor` still belongs to the previous page.
      setPreviousCursors({ ...previousCursors, [nextCursor]: cursor });
      showPage(nextCursor);
    },
  };
  return { query, items: query.data?.items ?? [], pager };
}

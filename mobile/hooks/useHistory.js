import { useMemo } from "react";
import { useServices } from "../context/ServicesContext.js";
import { usePagedList } from "./usePagedList.js";

/** Paged list of the deliveries that ended between two dates. `dailyTotals` is keyed by date. */
export function useHistory({ from, to }) {
  const { records } = useServices();
  const list = usePagedList(records.getHistoryQuery({ from, to }));
  const dailyTotals = useMemo(() => {
    const totals = list.pages.flatMap((page) => page.dailyTotals);
    return Object.fromEntries(totals.map((total) => [total.date, total]));
  }, [list.pages]);
  return { ...list, dailyTotals };
}

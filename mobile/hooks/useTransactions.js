import { useServices } from "../context/ServicesContext.js";
import { usePagedList } from "./usePagedList.js";

export function useTransactions() {
  const { records } = useServices();
  return usePagedList(records.getTransactionsQuery());
}

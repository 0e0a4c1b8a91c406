import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

export function useWithdrawal(withdrawalId) {
  const { records } = useServices();
  return useQuery(records.getWithdrawalQuery(withdrawalId));
}

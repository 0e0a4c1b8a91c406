import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

export function useWallet() {
  const { wallet } = useServices();
  return useQuery(wallet.queryOptions);
}

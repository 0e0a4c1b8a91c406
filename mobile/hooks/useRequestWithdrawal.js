import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../context/ServicesContext.js";

/** Mutation from `{amountGnf, operator, number}` to the Withdrawal. A retry is idempotent. */
export function useRequestWithdrawal() {
  const { wallet } = useServices();
  const [requestWithdrawal] = useState(wallet.createWithdrawalRequester);
  return useMutation({ mutationFn: requestWithdrawal });
}

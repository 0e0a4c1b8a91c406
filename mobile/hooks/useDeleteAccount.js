import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Mutation that deletes the account and ends the session. */
export function useDeleteAccount() {
  const { account } = useServices();
  return useMutation({ mutationFn: account.deleteAccount });
}

import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Mutation that ends the session. It is refused with `delivery_active` while steps are queued. */
export function useSignOut() {
  const { account } = useServices();
  return useMutation({ mutationFn: account.signOut });
}

import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Mutation from `{phone, code}` to the Courier. It opens the session. */
export function useVerifyCode() {
  const { account } = useServices();
  return useMutation({ mutationFn: account.verifyCode });
}

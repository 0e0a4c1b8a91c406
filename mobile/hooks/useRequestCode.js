import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Mutation from an E.164 number to `{resendAfterSeconds}`. */
export function useRequestCode() {
  const { account } = useServices();
  return useMutation({ mutationFn: account.requestCode });
}

import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Mutation from changed fields to the Courier. */
export function useUpdateCourier() {
  const { courier } = useServices();
  return useMutation({ mutationFn: courier.updateFields });
}

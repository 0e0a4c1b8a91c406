import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Mutation that saves and submits the application fields, and returns the Courier. */
export function useSubmitApplication() {
  const { application } = useServices();
  return useMutation({ mutationFn: application.submitApplication });
}

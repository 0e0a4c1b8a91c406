import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

/** Query of the Courier. `data` is always defined on a screen that was mounted while signed in. */
export function useCourier() {
  const { courier } = useServices();
  // Screens stay mounted for their exit animation after signing out has cleared the cache.
  return useQuery({ ...courier.queryOptions, placeholderData: keepPreviousData });
}

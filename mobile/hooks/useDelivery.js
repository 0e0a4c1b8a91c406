import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";

export function useDelivery(deliveryId) {
  const { records } = useServices();
  return useQuery(records.getDeliveryQuery(deliveryId));
}

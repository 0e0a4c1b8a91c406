import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../context/ServicesContext.js";
import { selectActiveDelivery } from "../services/deliveryState.js";

/** `delivery` includes the queued steps. `submitStep` resolves once the step is stored. */
export function useActiveDelivery() {
  const { deliveries } = useServices();
  const delivery = useStore(deliveries.store, useShallow(selectActiveDelivery));

  async function submitStep(step, reason) {
    if (delivery) await deliveries.submitStep(delivery.id, step, reason);
  }

  return { delivery, submitStep };
}

import { useDeliveryOutcome } from "../../hooks/useDeliveryOutcome.js";
import { DeliveredOutcome } from "./components/DeliveredOutcome.js";
import { InterruptedOutcome } from "./components/InterruptedOutcome.js";
import { ParcelReturn } from "./components/ParcelReturn.js";

/** Shows the outcome of the last delivery until the courier dismisses it. */
export function CompletionScreen() {
  const { outcome, dismissOutcome } = useDeliveryOutcome();
  if (!outcome) return null;

  if (outcome.type === "delivered") {
    return <DeliveredOutcome outcome={outcome} onDismiss={dismissOutcome} />;
  }
  if (outcome.hasParcel) return <ParcelReturn outcome={outcome} onDismiss={dismissOutcome} />;
  return <InterruptedOutcome outcome={outcome} onDismiss={dismissOutcome} />;
}

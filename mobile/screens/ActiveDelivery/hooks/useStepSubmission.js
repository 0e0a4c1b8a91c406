import { useState } from "react";
import { useActiveDelivery } from "../../../hooks/useActiveDelivery.js";
import { useHaptics } from "../../../hooks/useHaptics.js";

/** Returns `recordStep(step, reason)`, and the `error` of a step that could not be stored. */
export function useStepSubmission() {
  const { submitStep } = useActiveDelivery();
  const { playTap, playSuccess, playError } = useHaptics();
  const [error, setError] = useState(null);

  async function recordStep(step, reason) {
    setError(null);
    try {
      await submitStep(step, reason);
      if (step === "delivered") playSuccess();
      else playTap();
    } catch (storageError) {
      setError(storageError);
      playError();
    }
  }

  return { recordStep, error };
}

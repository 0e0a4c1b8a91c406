import { useTranslation } from "react-i18next";
import { useConfirm } from "../context/ConfirmContext.js";
import { isTransientError } from "../services/errors.js";
import { describeError } from "../utils/describeError.js";

/**
 * Returns `sendRequest()`, which runs a sign-out or deletion `mutation` and resolves to true on
 * success. A failure opens a dialog titled `failureTitle`, with a retry if the cause is transient.
 */
export function useAccountRequest(mutation, failureTitle) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  return async function sendRequest() {
    try {
      await mutation.mutateAsync();
      return true;
    } catch (error) {
      const shouldRetry = await requestConfirmation({
        icon: "alert-outline",
        tone: "warning",
        title: failureTitle,
        // The profile is unreachable during a delivery, so this refusal means that steps are queued.
        message:
          error.code === "delivery_active" ? t("profile.deliveryNotSent") : describeError(error, t),
        confirmLabel: isTransientError(error) && t("common.retry"),
        cancelLabel: t("common.close"),
      });
      return shouldRetry && sendRequest();
    }
  };
}

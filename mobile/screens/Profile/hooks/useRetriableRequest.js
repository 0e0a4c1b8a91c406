import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { describeError } from "../../../utils/describeError.js";

const RETRIABLE_CODES = ["network_error", "timeout", "internal_error", "service_unavailable"];

/**
 * Returns `sendRequest()`, which runs `mutation` and resolves to true on success. A failure opens
 * a dialog titled `failureTitle`, with a retry button when the cause is transient.
 */
export function useRetriableRequest(mutation, failureTitle) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function sendRequest() {
    try {
      await mutation.mutateAsync();
      return true;
    } catch (error) {
      const shouldRetry = await confirm({
        icon: "alert-outline",
        tone: "warning",
        title: failureTitle,
        // The profile is unreachable during a delivery, so this refusal means that steps are queued.
        message:
          error.code === "delivery_active" ? t("profile.deliveryNotSent") : describeError(error, t),
        confirmLabel: RETRIABLE_CODES.includes(error.code) && t("common.retry"),
        cancelLabel: t("common.close"),
      });
      return shouldRetry && sendRequest();
    }
  };
}

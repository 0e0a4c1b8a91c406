import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { API_QUERY_KEY } from "../api/queryClient.js";
import { showErrorToast, showSuccessToast } from "../utils/toasts.jsx";
import { useErrorMessage } from "./useErrorMessage.js";

/**
 * Wraps useMutation: shows `successMessage` (text, or a function of the result and the variables),
 * shows a refusal as a toast unless `isErrorInline`, and puts field errors on the Mantine `form`.
 */
export function useApiMutation(mutationFn, options = {}) {
  const {
    successMessage,
    onSuccess,
    form,
    isErrorInline = Boolean(form),
    shouldRefetch = true,
  } = options;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess(result, variables) {
      const message =
        typeof successMessage === "function" ? successMessage(result, variables) : successMessage;
      if (message) showSuccessToast(message);
      return onSuccess?.(result, variables);
    },
    onError(error) {
      if (!isErrorInline) showErrorToast(getErrorMessage(error));
      for (const [field, code] of Object.entries(error.fields ?? {})) {
        form?.setFieldError(field, t([`errors.fields.${code}`, "errors.fields.invalid"]));
      }
    },
    // A refusal refetches too, since its usual cause is a colleague's change.
    async onSettled() {
      if (shouldRefetch) await queryClient.invalidateQueries({ queryKey: API_QUERY_KEY });
    },
  });
}

import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../hooks/useApiMutation.js";

/** Returns the ConfirmDialog props of the action `name`, whose `onConfirm` calls `sendRequest`. */
export function useCourierAction(name, sendRequest, { courier, onClose, form }) {
  const { t } = useTranslation();
  const mutation = useApiMutation(sendRequest, {
    form,
    isErrorInline: true,
    successMessage: t(`couriers.${name}.success`),
    onSuccess: onClose,
  });
  return {
    title: t(`couriers.${name}.title`, { fullName: courier.fullName }),
    confirmLabel: t(`couriers.${name}.label`),
    mutation,
    onConfirm: form ? form.onSubmit((values) => mutation.mutate(values)) : mutation.mutate,
    onClose,
  };
}

import { MAX_REASON_LENGTH } from "@kolikry/domain";
import { Textarea } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { useValidators } from "../hooks/useValidators.js";
import { ConfirmDialog } from "./ConfirmDialog.jsx";
import { SuggestionButtons } from "./SuggestionButtons.jsx";

/**
 * A ConfirmDialog that calls `onConfirm(reason)`. The reason is typed, or is the text of one of
 * `suggestionKeys` in the courier's `locale`.
 */
export function ReasonDialog({ locale, suggestionKeys, onConfirm, children, ...dialogProps }) {
  const { t } = useTranslation();
  const { createTextValidator } = useValidators();
  const form = useForm({
    initialValues: { reason: "" },
    validate: { reason: createTextValidator(MAX_REASON_LENGTH) },
  });
  const suggestions = suggestionKeys.map((key) => ({
    label: t(key),
    text: t(key, { lng: locale }),
  }));

  return (
    <ConfirmDialog {...dialogProps} onConfirm={form.onSubmit(({ reason }) => onConfirm(reason))}>
      {children}
      <Textarea
        label={t(`couriers.reasonLabels.${locale}`)}
        rows={3}
        data-autofocus
        {...form.getInputProps("reason")}
      />
      <SuggestionButtons
        suggestions={suggestions}
        onSelect={(text) => form.setFieldValue("reason", text)}
      />
    </ConfirmDialog>
  );
}

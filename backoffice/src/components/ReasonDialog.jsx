import { MAX_REASON_LENGTH } from "@kolikry/domain";
import { Button, Group, Textarea } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useValidators } from "../hooks/useValidators.js";
import { ConfirmDialog } from "./ConfirmDialog.jsx";

/** A ConfirmDialog that calls `onConfirm(reason)` with a typed reason or one of `suggestions`. */
export function ReasonDialog({ label, suggestions = [], onConfirm, children, ...dialogProps }) {
  const { createTextValidator } = useValidators();
  const form = useForm({
    initialValues: { reason: "" },
    validate: { reason: createTextValidator(MAX_REASON_LENGTH) },
  });

  return (
    <ConfirmDialog {...dialogProps} onConfirm={form.onSubmit(({ reason }) => onConfirm(reason))}>
      {children}
      <Textarea label={label} rows={3} data-autofocus {...form.getInputProps("reason")} />
      {suggestions.length > 0 && (
        <Group gap={6}>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              variant="light"
              size="xs"
              onClick={() => form.setFieldValue("reason", suggestion)}
            >
              {suggestion}
            </Button>
          ))}
        </Group>
      )}
    </ConfirmDialog>
  );
}

import { Button, Group, Stack } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog.jsx";
import { ErrorNotice } from "./ErrorNotice.jsx";

/** A form in a dialog. It shows the progress and the refusal of the `mutation` that `onConfirm` starts. */
export function ConfirmDialog({
  confirmLabel,
  isDanger,
  mutation,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();

  function handleSubmit(event) {
    event.preventDefault();
    event.stopPropagation(); // React bubbles events out of a portal, to any form around the dialog.
    onConfirm();
  }

  function handleClose() {
    // Closing would not cancel the request, and would hide its refusal.
    if (mutation.isPending) return;
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <Dialog onClose={handleClose} {...dialogProps}>
      <Stack component="form" noValidate onSubmit={handleSubmit}>
        {children}
        <ErrorNotice error={mutation.error} />
        <Group justify="end" gap="xs" mt={4}>
          <Button variant="light" disabled={mutation.isPending} onClick={handleClose}>
            {t("common.cancel")}
          </Button>
          <Button
            type="submit"
            color={isDanger ? "danger" : undefined}
            loading={mutation.isPending}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

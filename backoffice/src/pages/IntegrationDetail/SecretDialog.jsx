import { Button, Code, Group, Stack, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { CopyButton } from "../../components/CopyButton.jsx";
import { Dialog } from "../../components/Dialog.jsx";
import { Notice } from "../../components/Notice.jsx";

const SECRET_STYLE = { wordBreak: "break-all", userSelect: "all" };

/** Shows a `secret` that the server returns only once, so Escape does not close it. */
export function SecretDialog({ title, description, secret, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} size={620} isDismissible={false}>
      <Stack>
        <Text c="dimmed">{description}</Text>
        <Group
          justify="space-between"
          wrap="nowrap"
          gap="xs"
          p="sm"
          bdrs="md"
          bg="var(--kolikry-background)"
        >
          <Code fz="sm" bg="transparent" style={SECRET_STYLE}>
            {secret}
          </Code>
          <CopyButton value={secret} label={t("integrations.secret.copy")} />
        </Group>
        <Notice tone="warning">{t("integrations.secret.warning")}</Notice>
        <Button ml="auto" onClick={onClose}>
          {t("integrations.secret.done")}
        </Button>
      </Stack>
    </Dialog>
  );
}

import { Button, getDefaultZIndex, Stack, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Dialog } from "../components/Dialog.jsx";
import { useSession } from "../context/SessionContext.jsx";
import { restartApp } from "../hooks/useSignOut.js";
import { SignInForm } from "../pages/SignIn/SignInForm.jsx";

// The blur hides names and documents on an unattended screen.
const OVERLAY_PROPS = { blur: 16 };

export function SessionExpiredDialog() {
  const { t } = useTranslation();
  const { reviewer } = useSession();
  return (
    <Dialog
      title={t("session.expired.title")}
      size={440}
      isDismissible={false}
      zIndex={getDefaultZIndex("max")}
      overlayProps={OVERLAY_PROPS}
    >
      <Stack>
        <Text c="dimmed">{t("session.expired.description")}</Text>
        <SignInForm fixedEmail={reviewer.email} />
        <Button variant="subtle" onClick={restartApp}>
          {t("session.expired.switchAccount")}
        </Button>
      </Stack>
    </Dialog>
  );
}

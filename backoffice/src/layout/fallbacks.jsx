import { Button, Center, Loader } from "@mantine/core";
import { mdiAlertOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { EmptyState } from "../components/EmptyState.jsx";

function FallbackPage({ name, icon, buttonProps = { component: Link, to: "/" } }) {
  const { t } = useTranslation();
  return (
    <Center mih="100dvh">
      <EmptyState
        icon={icon}
        title={t(`layout.${name}.title`)}
        description={t(`layout.${name}.description`)}
        action={<Button {...buttonProps}>{t(`layout.${name}.action`)}</Button>}
      />
    </Center>
  );
}

export function LoadingPage() {
  const { t } = useTranslation();
  return (
    <Center mih="100dvh" role="status" aria-label={t("common.loading")}>
      <Loader />
    </Center>
  );
}

export function NotFoundPage() {
  return <FallbackPage name="notFound" icon={mdiMapMarkerQuestionOutline} />;
}

/** Also shown when a page's script is missing after an upgrade, which a reload repairs. */
export function CrashPage() {
  const buttonProps = { onClick: () => window.location.reload() };
  return <FallbackPage name="crash" icon={mdiAlertOutline} buttonProps={buttonProps} />;
}

export function ForbiddenPage() {
  return <FallbackPage name="forbidden" icon={mdiLockOutline} />;
}

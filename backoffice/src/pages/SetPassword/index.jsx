import { Button } from "@mantine/core";
import { mdiLinkVariantOff } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router";
import { api } from "../../api/client.js";
import { EmptyState } from "../../components/EmptyState.jsx";
import { QueryState } from "../../components/QueryState.jsx";
import { PublicLayout } from "../../layout/PublicLayout.jsx";
import { NewPasswordForm } from "./NewPasswordForm.jsx";

const INVALID_LINK_ERROR_CODES = ["invalid_token", "validation_failed"];

function InvalidLinkState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      py={0}
      icon={mdiLinkVariantOff}
      title={t("session.invalidLink.title")}
      description={t("errors.invalid_token")}
      action={
        <Button component={Link} to="/forgot-password">
          {t("session.invalidLink.action")}
        </Button>
      }
    />
  );
}

/** Opened from an invitation or a password reset mail, whose link has the token as its fragment. */
export function SetPasswordPage() {
  const token = useLocation().hash.slice(1);
  const query = useQuery({
    queryKey: ["password-token", token],
    queryFn: () => api.post("/admin/password/check-token", { token }),
  });

  return (
    <PublicLayout>
      {INVALID_LINK_ERROR_CODES.includes(query.error?.code) ? (
        <InvalidLinkState />
      ) : (
        <QueryState query={query}>
          {(account) => <NewPasswordForm account={account} token={token} />}
        </QueryState>
      )}
    </PublicLayout>
  );
}

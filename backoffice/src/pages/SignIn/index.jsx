import { Anchor } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { PageHeader } from "../../components/PageHeader.jsx";
import { PublicLayout } from "../../layout/PublicLayout.jsx";
import { SignInForm } from "./SignInForm.jsx";

export function SignInPage() {
  const { t } = useTranslation();
  return (
    <PublicLayout>
      <PageHeader title={t("session.signIn.title")} subtitle={t("session.signIn.subtitle")} />
      <SignInForm />
      <Anchor component={Link} to="/forgot-password" mx="auto">
        {t("session.signIn.forgotPassword")}
      </Anchor>
    </PublicLayout>
  );
}

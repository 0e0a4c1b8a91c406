import { Anchor, Button, Stack, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { mdiEmailCheckOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { api } from "../../api/client.js";
import { EmptyState } from "../../components/EmptyState.jsx";
import { ErrorNotice } from "../../components/ErrorNotice.jsx";
import { PageHeader } from "../../components/PageHeader.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useValidators } from "../../hooks/useValidators.js";
import { PublicLayout } from "../../layout/PublicLayout.jsx";

function ResetRequestForm() {
  const { t, i18n } = useTranslation();
  const { validateEmail } = useValidators();
  const form = useForm({ initialValues: { email: "" }, validate: { email: validateEmail } });
  const request = useApiMutation(
    ({ email }) => api.post("/admin/password/reset", { email, locale: i18n.language }),
    { form },
  );

  if (request.isSuccess) {
    return (
      <EmptyState
        role="status"
        py={0}
        tone="success"
        icon={mdiEmailCheckOutline}
        title={t("session.reset.sentTitle")}
        description={t("session.reset.sentDescription", request.variables)}
      />
    );
  }
  return (
    <Stack component="form" noValidate onSubmit={form.onSubmit((values) => request.mutate(values))}>
      <PageHeader title={t("session.reset.title")} subtitle={t("session.reset.subtitle")} />
      <TextInput
        type="email"
        label={t("session.email")}
        autoComplete="username"
        autoFocus
        {...form.getInputProps("email")}
      />
      <ErrorNotice error={request.error} />
      <Button type="submit" mt={4} loading={request.isPending}>
        {t("session.reset.submit")}
      </Button>
    </Stack>
  );
}

export function ForgotPasswordPage() {
  const { t } = useTranslation();
  return (
    <PublicLayout>
      <ResetRequestForm />
      <Anchor component={Link} to="/" mx="auto">
        {t("session.reset.backToSignIn")}
      </Anchor>
    </PublicLayout>
  );
}

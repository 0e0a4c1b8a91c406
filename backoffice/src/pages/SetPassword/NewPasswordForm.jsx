import { MIN_PASSWORD_LENGTH } from "@kolikry/domain";
import { Button, Stack, TextInput } from "@mantine/core";
import { hasLength, useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";
import { ErrorNotice } from "../../components/ErrorNotice.jsx";
import { PageHeader } from "../../components/PageHeader.jsx";
import { PasswordField } from "../../components/PasswordField.jsx";
import { useSignIn } from "../../hooks/useSignIn.js";

const LENGTH_RANGE = { min: MIN_PASSWORD_LENGTH };

export function NewPasswordForm({ account, token }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { password: "" },
    validate: {
      password: hasLength(LENGTH_RANGE, t("session.newPassword.tooShort", LENGTH_RANGE)),
    },
  });
  const signIn = useSignIn("/admin/password", {
    form,
    onSuccess: () => navigate("/", { replace: true }),
  });
  const handleSubmit = form.onSubmit(({ password }) => signIn.mutate({ token, password }));

  return (
    <Stack component="form" noValidate onSubmit={handleSubmit}>
      <PageHeader
        title={t(`session.newPassword.titles.${account.status}`, { name: account.fullName })}
        subtitle={t("session.newPassword.subtitle", LENGTH_RANGE)}
      />
      <TextInput
        label={t("session.email")}
        autoComplete="username"
        variant="filled"
        value={account.email}
        readOnly
      />
      <PasswordField
        label={t("session.newPassword.label")}
        autoComplete="new-password"
        autoFocus
        {...form.getInputProps("password")}
      />
      <ErrorNotice error={signIn.error} />
      <Button type="submit" mt={4} loading={signIn.isPending}>
        {t("session.newPassword.submit")}
      </Button>
    </Stack>
  );
}

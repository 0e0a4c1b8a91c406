import { Button, Stack, TextInput } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "../../components/ErrorNotice.jsx";
import { PasswordField } from "../../components/PasswordField.jsx";
import { useSignIn } from "../../hooks/useSignIn.js";
import { useValidators } from "../../hooks/useValidators.js";

/** With `fixedEmail`, asks only for the password of that account. */
export function SignInForm({ fixedEmail = "" }) {
  const { t } = useTranslation();
  const { validateEmail } = useValidators();
  const form = useForm({
    initialValues: { email: fixedEmail, password: "" },
    validate: { email: validateEmail, password: isNotEmpty(t("errors.fields.required")) },
  });
  const signIn = useSignIn("/admin/session", { form });
  const emailProps = fixedEmail ? { readOnly: true, variant: "filled" } : { autoFocus: true };

  return (
    <Stack component="form" noValidate onSubmit={form.onSubmit((values) => signIn.mutate(values))}>
      <TextInput
        type="email"
        label={t("session.email")}
        autoComplete="username"
        {...emailProps}
        {...form.getInputProps("email")}
      />
      <PasswordField
        label={t("session.password")}
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps("password")}
      />
      <ErrorNotice error={signIn.error} />
      <Button type="submit" mt={4} loading={signIn.isPending}>
        {t("session.signIn.submit")}
      </Button>
    </Stack>
  );
}

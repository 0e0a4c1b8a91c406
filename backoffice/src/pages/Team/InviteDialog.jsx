import { MAX_NAME_LENGTH, REVIEWER_ROLES } from "@kolikry/domain";
import { Radio, Stack, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useValidators } from "../../hooks/useValidators.js";

export function InviteDialog({ onClose }) {
  const { t, i18n } = useTranslation();
  const { createTextValidator, validateEmail } = useValidators();
  const form = useForm({
    initialValues: { fullName: "", email: "", role: "reviewer" },
    validate: { fullName: createTextValidator(MAX_NAME_LENGTH), email: validateEmail },
  });
  const invitation = useApiMutation(
    (values) => api.post("/admin/reviewers", { ...values, locale: i18n.language }),
    { form, successMessage: (member) => t("team.invite.success", member), onSuccess: onClose },
  );

  return (
    <ConfirmDialog
      title={t("team.invite.title")}
      confirmLabel={t("team.invite.submit")}
      mutation={invitation}
      onConfirm={form.onSubmit((values) => invitation.mutate(values))}
      onClose={onClose}
    >
      <TextInput
        label={t("team.invite.fullName")}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("fullName")}
      />
      <TextInput
        type="email"
        label={t("session.email")}
        autoComplete="off"
        {...form.getInputProps("email")}
      />
      <Radio.Group label={t("team.columns.role")} size="md" {...form.getInputProps("role")}>
        <Stack gap="sm" mt={4}>
          {REVIEWER_ROLES.map((role) => (
            <Radio
              key={role}
              value={role}
              label={t(`team.roles.${role}`)}
              description={t(`team.roleDescriptions.${role}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
    </ConfirmDialog>
  );
}

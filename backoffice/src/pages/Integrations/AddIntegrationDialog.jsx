import { MAX_NAME_LENGTH } from "@kolikry/domain";
import { TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useValidators } from "../../hooks/useValidators.js";

export function AddIntegrationDialog({ onClose }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { createTextValidator } = useValidators();
  const form = useForm({
    initialValues: { name: "" },
    validate: { name: createTextValidator(MAX_NAME_LENGTH) },
  });
  const creation = useApiMutation((values) => api.post("/admin/merchants", values), {
    form,
    onSuccess: (merchant) => navigate(`/integrations/${merchant.id}`),
  });

  return (
    <ConfirmDialog
      title={t("integrations.add.title")}
      confirmLabel={t("integrations.add.submit")}
      mutation={creation}
      onConfirm={form.onSubmit((values) => creation.mutate(values))}
      onClose={onClose}
    >
      <TextInput
        label={t("integrations.add.name")}
        data-autofocus
        {...form.getInputProps("name")}
      />
    </ConfirmDialog>
  );
}

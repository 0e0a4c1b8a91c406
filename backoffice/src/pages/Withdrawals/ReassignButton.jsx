import { MAX_PAGE_SIZE } from "@kolikry/domain";
import { ActionIcon, NativeSelect, Tooltip } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { mdiAccountSwitchOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { ErrorNotice } from "../../components/ErrorNotice.jsx";
import { Icon } from "../../components/Icon.jsx";
import { Notice } from "../../components/Notice.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";

function ReassignDialog({ withdrawal: { id, courierName, claimedBy, claimantName }, onClose }) {
  const { t } = useTranslation();
  const team = useApiQuery("/admin/reviewers", { limit: MAX_PAGE_SIZE });
  const form = useForm({
    initialValues: { claimantId: "" },
    validate: { claimantId: isNotEmpty(t("errors.fields.required")) },
  });
  const reassignment = useApiMutation(
    (values) =>
      api.post(`/admin/withdrawals/${id}/reassign`, { ...values, expectedClaimantId: claimedBy }),
    {
      form,
      successMessage: (result) => t("withdrawals.reassign.success", { name: result.claimantName }),
      onSuccess: onClose,
    },
  );
  const options = (team.data?.items ?? [])
    .filter((member) => member.status === "active" && member.id !== claimedBy)
    .map((member) => ({ value: member.id, label: member.fullName }));

  return (
    <ConfirmDialog
      title={t("withdrawals.reassign.title", { name: courierName })}
      confirmLabel={t("withdrawals.reassign.action")}
      mutation={reassignment}
      onConfirm={form.onSubmit((values) => reassignment.mutate(values))}
      onClose={onClose}
    >
      <Notice tone="warning">{t("withdrawals.reassign.warning", { name: claimantName })}</Notice>
      <NativeSelect
        label={t("withdrawals.reassign.claimant")}
        data={[{ value: "", label: t("withdrawals.reassign.placeholder") }, ...options]}
        data-autofocus
        {...form.getInputProps("claimantId")}
      />
      <ErrorNotice error={team.error} />
    </ConfirmDialog>
  );
}

export function ReassignButton({ withdrawal }) {
  const { t } = useTranslation();
  // The dialog keeps the claimant that it opened with, so the server can refuse a stale reassignment.
  const [openedWithdrawal, setOpenedWithdrawal] = useState(null);
  const label = t("withdrawals.reassign.action");
  return (
    <>
      <Tooltip label={label}>
        <ActionIcon size={30} aria-label={label} onClick={() => setOpenedWithdrawal(withdrawal)}>
          <Icon path={mdiAccountSwitchOutline} size={18} />
        </ActionIcon>
      </Tooltip>
      {openedWithdrawal && (
        <ReassignDialog withdrawal={openedWithdrawal} onClose={() => setOpenedWithdrawal(null)} />
      )}
    </>
  );
}

import { Button } from "@mantine/core";
import { mdiDownload } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { createExport, downloadExport, postBatch } from "./requests.js";
import { SettlementDialog } from "./SettlementDialog.jsx";

function BatchButton({ label, rows, onClick, ...buttonProps }) {
  return (
    <Button
      px={{ base: "sm", md: "md" }}
      fz={{ base: "sm", md: "md" }}
      disabled={rows.length === 0}
      onClick={() => onClick(rows)}
      {...buttonProps}
    >
      {rows.length > 0 ? `${label} (${rows.length})` : label}
    </Button>
  );
}

export function BatchActions({ selection, onClaimed, onRefusals }) {
  const { t, i18n } = useTranslation();
  // The dialog keeps the rows that it opened with, so a refresh cannot change what is confirmed.
  const [settlement, setSettlement] = useState(null);

  const claim = useApiMutation((withdrawals) => postBatch("claim", withdrawals), {
    successMessage: ({ count }) => count > 0 && t("withdrawals.claim.success", { count }),
    onSuccess({ refusals }) {
      onRefusals(refusals);
      onClaimed();
    },
  });

  const csvExport = useApiMutation(async (withdrawals) => {
    const { id, withdrawalIds } = await createExport(withdrawals);
    selection.setSelectedIds(withdrawalIds); // "Mark paid" then applies to the file's rows only.
    await downloadExport(id, i18n.language);
  });

  return (
    <>
      <BatchButton
        label={t("withdrawals.claim.action")}
        rows={selection.claimableRows}
        loading={claim.isPending}
        onClick={claim.mutate}
      />
      <BatchButton
        variant="default"
        leftSection={<Icon path={mdiDownload} />}
        label={t("withdrawals.export.action")}
        rows={selection.exportableRows}
        loading={csvExport.isPending}
        onClick={csvExport.mutate}
      />
      <BatchButton
        variant="default"
        label={t("withdrawals.failed.action")}
        rows={selection.settleableRows}
        onClick={(withdrawals) => setSettlement({ state: "failed", withdrawals })}
      />
      <BatchButton
        label={t("withdrawals.paid.action")}
        rows={selection.settleableRows}
        onClick={(withdrawals) => setSettlement({ state: "paid", withdrawals })}
      />
      {settlement && (
        <SettlementDialog
          {...settlement}
          onRefusals={onRefusals}
          onClose={() => setSettlement(null)}
        />
      )}
    </>
  );
}

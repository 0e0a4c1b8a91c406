import { formatGnf, formatShortId } from "@kolikry/domain";
import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiFileTableOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { ActionCard } from "../../components/ActionCard.jsx";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { Notice } from "../../components/Notice.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { joinDetails } from "../../utils/details.js";
import { downloadExport } from "./requests.js";

/** One of the reviewer's exports that has rows left to settle. */
export function OpenExport({ openExport: { id, exportedAt, withdrawalIds, amountGnf }, onSelect }) {
  const { t, i18n } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isConfirming, dialog] = useDisclosure();
  const download = useApiMutation(() => downloadExport(id, i18n.language), {
    isErrorInline: true,
    onSuccess: dialog.close,
  });

  return (
    <>
      <ActionCard
        icon={mdiFileTableOutline}
        title={t("withdrawals.export.name", { reference: formatShortId(id) })}
        description={joinDetails(
          formatDateTime(exportedAt),
          t("withdrawals.export.remaining", { count: withdrawalIds.length }),
          formatGnf(amountGnf),
        )}
        action={
          <>
            <Button variant="light" size="sm" onClick={onSelect}>
              {t("withdrawals.export.select")}
            </Button>
            <Button variant="light" size="sm" onClick={dialog.open}>
              {t("withdrawals.export.repeat")}
            </Button>
          </>
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("withdrawals.export.repeatTitle")}
          confirmLabel={t("withdrawals.export.download")}
          mutation={download}
          onConfirm={download.mutate}
          onClose={dialog.close}
        >
          <Notice tone="warning">{t("withdrawals.export.repeatWarning")}</Notice>
        </ConfirmDialog>
      )}
    </>
  );
}

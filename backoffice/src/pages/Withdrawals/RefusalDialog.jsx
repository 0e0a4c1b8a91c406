import { Button, Stack, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/Dialog.jsx";
import { WithdrawalList } from "./WithdrawalList.jsx";

/** Names the rows that a batch left unchanged. A toast could be missed, and the row paid twice. */
export function RefusalDialog({ refusals, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      size={560}
      title={t("withdrawals.refusals.title", { count: refusals.length })}
      onClose={onClose}
    >
      <Stack>
        <WithdrawalList
          withdrawals={refusals.map(({ withdrawal, code }) => ({ ...withdrawal, code }))}
          renderDetail={({ code }) => (
            <Text size="sm" fw={600} c="danger" w="100%">
              {t(`withdrawals.refusals.${code}`)}
            </Text>
          )}
        />
        <Button ml="auto" onClick={onClose}>
          {t("withdrawals.refusals.dismiss")}
        </Button>
      </Stack>
    </Dialog>
  );
}

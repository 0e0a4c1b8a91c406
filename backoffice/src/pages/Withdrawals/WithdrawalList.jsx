import { formatAmount, formatNationalNumber, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { Group, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../utils/details.js";
import classes from "./Withdrawals.module.css";

/** The withdrawals that a dialog is about, each with `renderDetail(withdrawal)`. */
export function WithdrawalList({ withdrawals, renderDetail }) {
  const { t } = useTranslation();
  return (
    <ul
      className={`${classes.list} mantine-focus-auto`}
      aria-label={t("withdrawals.title")}
      tabIndex={0}
    >
      {withdrawals.map((withdrawal) => (
        <li key={withdrawal.id}>
          <Group justify="space-between" wrap="nowrap">
            <Text fw={700}>{withdrawal.courierName}</Text>
            <Text fw={700}>{formatAmount(withdrawal.amountGnf)}</Text>
          </Group>
          <Group gap={6}>
            <Text size="sm" c="dimmed" mr="auto">
              {joinDetails(
                MOMO_OPERATOR_NAMES[withdrawal.operator],
                formatNationalNumber(withdrawal.number),
              )}
            </Text>
            {renderDetail(withdrawal)}
          </Group>
        </li>
      ))}
    </ul>
  );
}

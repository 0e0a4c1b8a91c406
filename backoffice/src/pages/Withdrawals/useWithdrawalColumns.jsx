import { Checkbox, Stack } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow.js";
import { AccountCell, AmountCell, CourierCell, DelayCell, StateCell } from "./cells.jsx";
import classes from "./Withdrawals.module.css";

/** On a tablet the delay moves under the amount, which keeps the risk flags in view. */
function AmountAndDelayCell(cellProps) {
  return (
    <Stack gap={0} align="end">
      <AmountCell {...cellProps} />
      <DelayCell {...cellProps} size="xs" c="dimmed" hiddenFrom="md" />
    </Stack>
  );
}

const DATA_COLUMNS = [
  { key: "courier", Cell: CourierCell },
  { key: "account", Cell: AccountCell },
  { key: "amount", Cell: AmountAndDelayCell, align: "right" },
  { key: "delay", Cell: DelayCell, visibleFrom: "md" },
  { key: "state", Cell: StateCell, width: { base: 170, md: "36%" } },
];

function createSelectionColumn(selection, t) {
  const { selectableRows, selectedRows, isEveryRowSelected } = selection;
  return {
    key: "selection",
    width: 40,
    header: (
      <Checkbox
        aria-label={t("withdrawals.selectAll")}
        disabled={selectableRows.length === 0}
        checked={isEveryRowSelected}
        indeterminate={selectedRows.length > 0 && !isEveryRowSelected}
        onChange={selection.toggleAllRows}
      />
    ),
    render: (withdrawal) =>
      selectableRows.includes(withdrawal) && (
        <Checkbox
          aria-label={t("withdrawals.select", { name: withdrawal.courierName })}
          classNames={{ input: classes.rowCheckbox }}
          checked={selectedRows.includes(withdrawal)}
          onChange={() => selection.toggleRow(withdrawal)}
        />
      ),
  };
}

export function useWithdrawalColumns(selection) {
  const { t } = useTranslation();
  const now = useNow();
  const dataColumns = DATA_COLUMNS.map(({ Cell, ...column }) => ({
    ...column,
    header: t(`withdrawals.columns.${column.key}`),
    render: (withdrawal) => <Cell withdrawal={withdrawal} now={now} />,
  }));
  return [createSelectionColumn(selection, t), ...dataColumns];
}

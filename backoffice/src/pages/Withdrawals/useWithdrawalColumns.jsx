import { Checkbox, Stack } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen.js";
import { useNow } from "../../hooks/useNow.js";
import { AccountCell, AmountCell, CourierCell, DelayCell, StateCell } from "./cells.jsx";
import classes from "./Withdrawals.module.css";

function AmountAndDelayCell(cellProps) {
  return (
    <Stack gap={0} align="end">
      <AmountCell {...cellProps} />
      <DelayCell {...cellProps} size="xs" c="dimmed" />
    </Stack>
  );
}

const RECIPIENT_COLUMNS = [
  { key: "courier", Cell: CourierCell },
  { key: "account", Cell: AccountCell },
];
const WIDE_COLUMNS = [
  ...RECIPIENT_COLUMNS,
  { key: "amount", Cell: AmountCell, align: "right" },
  { key: "delay", Cell: DelayCell },
  { key: "state", Cell: StateCell, width: "36%" },
];
const NARROW_COLUMNS = [
  ...RECIPIENT_COLUMNS,
  { key: "amount", Cell: AmountAndDelayCell, align: "right" },
  { key: "state", Cell: StateCell, width: 170 },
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
  const columns = useIsNarrowScreen() ? NARROW_COLUMNS : WIDE_COLUMNS;
  const dataColumns = columns.map(({ Cell, ...column }) => ({
    ...column,
    header: t(`withdrawals.columns.${column.key}`),
    render: (withdrawal) => <Cell withdrawal={withdrawal} now={now} />,
  }));
  return [createSelectionColumn(selection, t), ...dataColumns];
}

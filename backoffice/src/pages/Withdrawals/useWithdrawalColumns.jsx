import { Checkbox } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow.js";
import { AccountCell, AmountCell, CourierCell, DelayCell, StateCell } from "./cells.jsx";
import classes from "./Withdrawals.module.css";

const DATA_COLUMNS = [
  { key: "courier", Cell: CourierCell },
  { key: "account", Cell: AccountCell },
  { key: "amount", Cell: AmountCell, align: "right" },
  { key: "delay", Cell: DelayCell },
  { key: "state", Cell: StateCell, width: "40%" },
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

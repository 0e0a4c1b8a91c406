import { canExportWithdrawal, isClaimedBy } from "@kolikry/domain";
import { useState } from "react";
import { useSession } from "../../context/SessionContext.jsx";

/**
 * Tracks which of `withdrawals` are selected, and what each batch action applies to. It holds IDs, so
 * a refresh never adds a row to the selection, and drops those that a colleague has claimed.
 */
export function useWithdrawalSelection(withdrawals) {
  const { reviewer } = useSession();
  const [selectedIds, setSelectedIds] = useState([]);

  const isOwnClaim = (withdrawal) => isClaimedBy(withdrawal, reviewer.id);
  const isClaimable = (withdrawal) => withdrawal.state === "requested";
  const selectableRows = withdrawals.filter((row) => isClaimable(row) || isOwnClaim(row));
  const selectedRows = selectableRows.filter(({ id }) => selectedIds.includes(id));
  const exportCandidates = selectedRows.length > 0 ? selectedRows : withdrawals;
  const isEveryRowSelected =
    selectedRows.length > 0 && selectedRows.length === selectableRows.length;

  // Without this, a row that a colleague claimed would be selected again after a reassignment.
  const hasUnselectableId = withdrawals.some(
    (row) => selectedIds.includes(row.id) && !selectableRows.includes(row),
  );
  if (hasUnselectableId) selectRows(selectedRows);

  function selectRows(rows) {
    setSelectedIds(rows.map(({ id }) => id));
  }

  function toggleRow(row) {
    const otherRows = selectedRows.filter((selectedRow) => selectedRow !== row);
    selectRows(selectedRows.includes(row) ? otherRows : [...otherRows, row]);
  }

  return {
    selectableRows,
    selectedRows,
    isEveryRowSelected,
    claimableRows: selectedRows.filter(isClaimable),
    settleableRows: selectedRows.filter(isOwnClaim),
    exportableRows: exportCandidates.filter((row) => canExportWithdrawal(row, reviewer.id)),
    setSelectedIds,
    toggleRow,
    toggleAllRows: () => selectRows(isEveryRowSelected ? [] : selectableRows),
  };
}

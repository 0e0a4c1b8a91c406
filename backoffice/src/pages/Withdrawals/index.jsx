import { formatShortId } from "@kolikry/domain";
import { Stack } from "@mantine/core";
import { mdiCashCheck, mdiMagnify } from "@mdi/js";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PagedTable } from "../../components/PagedTable.jsx";
import { PageHeader } from "../../components/PageHeader.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { usePagedList } from "../../hooks/usePagedList.js";
import { useUrlFilters } from "../../hooks/useUrlFilters.js";
import { BatchActions } from "./BatchActions.jsx";
import { OpenExport } from "./OpenExport.jsx";
import { RefusalDialog } from "./RefusalDialog.jsx";
import { Totals } from "./Totals.jsx";
import { useWithdrawalColumns } from "./useWithdrawalColumns.jsx";
import { useWithdrawalSelection } from "./useWithdrawalSelection.js";
import { WithdrawalFilters } from "./WithdrawalFilters.jsx";
import classes from "./Withdrawals.module.css";

// A page is also the largest batch.
const PAGE_SIZE = 50;
const DEFAULT_FILTERS = { view: "open", operator: "", search: "" };

export function WithdrawalsPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters(DEFAULT_FILTERS);
  const { view, operator, search } = filters;
  const list = usePagedList("/admin/withdrawals", { ...filters, limit: PAGE_SIZE });
  const summary = useApiQuery(
    "/admin/withdrawals/summary",
    { operator },
    { placeholderData: keepPreviousData },
  );
  const selection = useWithdrawalSelection(list.items);
  const columns = useWithdrawalColumns(selection);
  const [refusals, setRefusals] = useState([]);

  // A search covers every withdrawal, so it and the other filters replace each other.
  const applySearch = (text) => setFilters({ ...DEFAULT_FILTERS, search: text }, { replace: true });
  const applyFilter = (changes) => setFilters({ ...changes, search: "" });

  // Claimed rows leave the "requested" view, and the reviewer's next step needs them on screen.
  function showClaimedRows() {
    if (view === "requested") setFilters({ view: "mine" });
  }

  // The search lists the export alone, whereas other claims could push its rows to a later page.
  function selectExportedRows({ id, withdrawalIds }) {
    setFilters({ ...DEFAULT_FILTERS, search: formatShortId(id) });
    selection.setSelectedIds(withdrawalIds);
  }

  return (
    <Stack p={24} maw={1600} mx="auto">
      <div className={classes.header}>
        <PageHeader
          title={t("withdrawals.title")}
          actions={
            <BatchActions
              selection={selection}
              onClaimed={showClaimedRows}
              onRefusals={setRefusals}
            />
          }
        />
      </div>
      <Totals summary={summary.data} />
      <WithdrawalFilters filters={filters} onChange={applyFilter} onSearch={applySearch} />
      {summary.data?.openExports.map((openExport) => (
        <OpenExport
          key={openExport.id}
          openExport={openExport}
          onSelect={() => selectExportedRows(openExport)}
        />
      ))}
      <PagedTable
        list={list}
        label={t("withdrawals.title")}
        columns={columns}
        empty={{
          icon: search ? mdiMagnify : mdiCashCheck,
          keyPrefix: `withdrawals.empty.${search ? "search" : view}`,
        }}
      />
      {refusals.length > 0 && <RefusalDialog refusals={refusals} onClose={() => setRefusals([])} />}
    </Stack>
  );
}

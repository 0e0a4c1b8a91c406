import { LoadingOverlay, Paper } from "@mantine/core";
import { mdiPageFirst } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { DataTable } from "./DataTable.jsx";
import { EmptyState } from "./EmptyState.jsx";
import { Pager } from "./Pager.jsx";
import { QueryState } from "./QueryState.jsx";

/** An empty later page does not mean an empty list, so it has a text of its own. */
function EmptyPage({ pager, empty }) {
  const { t } = useTranslation();
  if (pager.isFirstPage) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon={mdiPageFirst}
      title={t("common.emptyPage.title")}
      description={t("common.emptyPage.description")}
    />
  );
}

/** A card with the `list` of usePagedList in every state. `empty` holds the props of EmptyState. */
export function PagedTable({ list, label, columns, empty, header }) {
  const { query, items, pager } = list;
  return (
    <Paper py="xs" pos="relative" aria-busy={query.isPlaceholderData}>
      {header}
      <QueryState query={query}>
        {() =>
          items.length > 0 ? (
            <DataTable label={label} columns={columns} rows={items} />
          ) : (
            <EmptyPage pager={pager} empty={empty} />
          )
        }
      </QueryState>
      <Pager pager={pager} />
      <LoadingOverlay
        visible={query.isPlaceholderData}
        zIndex={2}
        overlayProps={{ radius: "lg" }}
        loaderProps={{ size: "sm" }}
      />
    </Paper>
  );
}

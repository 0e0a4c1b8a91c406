import { LoadingOverlay, Paper } from "@mantine/core";
import { mdiPageFirst } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { DataTable } from "./DataTable.jsx";
import { EmptyState } from "./EmptyState.jsx";
import { Pager } from "./Pager.jsx";
import { QueryState } from "./QueryState.jsx";

// An empty later page does not mean an empty list, so it has a text of its own.
const EMPTY_LATER_PAGE = { icon: mdiPageFirst, keyPrefix: "common.emptyPage" };

function EmptyPage({ keyPrefix, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t(`${keyPrefix}.title`)}
      description={t(`${keyPrefix}.description`)}
      {...emptyStateProps}
    />
  );
}

/**
 * A card with the `list` of usePagedList in every state. `empty` holds the props of EmptyState,
 * whose `title` and `description` are under `empty.keyPrefix` in the catalogues.
 */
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
            <EmptyPage {...(pager.isFirstPage ? empty : EMPTY_LATER_PAGE)} />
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

import { LoadingOverlay, Paper } from "@mantine/core";
import { DataTable } from "./DataTable.jsx";
import { EmptyState } from "./EmptyState.jsx";
import { Pager } from "./Pager.jsx";
import { QueryState } from "./QueryState.jsx";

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
            <EmptyState {...empty} />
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

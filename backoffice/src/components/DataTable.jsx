import { Table } from "@mantine/core";
import classes from "./DataTable.module.css";

/**
 * `columns` are `{key, header, render(row), align, width, visibleFrom}`, where `visibleFrom` is the
 * Mantine breakpoint under which the column is hidden. Each of `rows` has an `id`.
 */
export function DataTable({ label, columns, rows }) {
  return (
    // Focusable, so that the keyboard can scroll a table that is wider than a tablet.
    <div
      className={`${classes.viewport} mantine-focus-auto`}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      <Table
        aria-label={label}
        className={classes.table}
        borderColor="var(--kolikry-border)"
        fz="md"
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ key, header, align, width, visibleFrom }) => (
              <Table.Th key={key} scope="col" ta={align} w={width} visibleFrom={visibleFrom}>
                {header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id}>
              {columns.map(({ key, align, visibleFrom, render }) => (
                <Table.Td key={key} ta={align} visibleFrom={visibleFrom}>
                  {render(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}

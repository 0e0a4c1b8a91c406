import { Paper } from "@mantine/core";
import { Page } from "./Page.jsx";
import { QueryState } from "./QueryState.jsx";

/** The loading or error state of a page about one record, until its `query` has data. */
export function DetailFallbackPage({ query, ...headerProps }) {
  return (
    <Page {...headerProps}>
      <Paper>
        <QueryState query={query} />
      </Paper>
    </Page>
  );
}

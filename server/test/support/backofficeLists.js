import { expectSuccess } from "./apiClient.js";
import { createAdministrator } from "./reviewerFixtures.js";

async function listItems({ api }, path, query) {
  const { items } = await expectSuccess(api.get(`${path}?${new URLSearchParams(query)}`));
  return items;
}

/** Returns the IDs on the first page of the list at `path`, as `reviewer` sees it. */
export async function listIds(reviewer, path, query) {
  return (await listItems(reviewer, path, query)).map(({ id }) => id);
}

/** Returns the audited actions on `subjectId` in alphabetical order, since test time is frozen. */
export async function listAuditActions(testServer, subjectId) {
  const administrator = await createAdministrator(testServer);
  const entries = await listItems(administrator, "/admin/audit-entries", { subjectId });
  return entries.map(({ action }) => action).sort();
}

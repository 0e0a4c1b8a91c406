import { formatShortId } from "@kolikry/domain";
import { api } from "../../api/client.js";

function listIds(withdrawals) {
  return withdrawals.map(({ id }) => id);
}

/** Posts `action` ("claim" or "settle"). Resolves to `{count, refusals: [{withdrawal, code}]}`. */
export async function postBatch(action, withdrawals, values) {
  const body = { ...values, withdrawalIds: listIds(withdrawals) };
  const { withdrawalIds, refusals } = await api.post(`/admin/withdrawals/${action}`, body);
  return {
    count: withdrawalIds.length,
    refusals: refusals.map(({ id, code }) => ({
      withdrawal: withdrawals.find((withdrawal) => withdrawal.id === id),
      code,
    })),
  };
}

export function createExport(withdrawals) {
  return api.post("/admin/withdrawal-exports", { withdrawalIds: listIds(withdrawals) });
}

/** Fetches the file before saving it, so that a refusal is shown and not saved as the CSV. */
export async function downloadExport(exportId, locale) {
  const file = await api.get(`/admin/withdrawal-exports/${exportId}/file`, { locale });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = `kolikry-${formatShortId(exportId)}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

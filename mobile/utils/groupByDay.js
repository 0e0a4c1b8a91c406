import { toConakryDate } from "@kolikry/domain";

/**
 * Flattens `items`, sorted by their `timestampField`, into list entries: a `{type: "day", date}`
 * before the `{type: "row", item, isFirst, isLast}` entries of each day. Each has a stable `key`.
 */
export function groupByDay(items, timestampField) {
  const dates = items.map((item) => toConakryDate(item[timestampField]));

  return items.flatMap((item, index) => {
    const date = dates[index];
    const isFirst = date !== dates[index - 1];
    const row = { type: "row", key: item.id, item, isFirst, isLast: date !== dates[index + 1] };
    return isFirst ? [{ type: "day", key: date, date }, row] : [row];
  });
}

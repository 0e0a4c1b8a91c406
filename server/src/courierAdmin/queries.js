import { toSearchText } from "@kolikry/domain";
import sql, { empty, join } from "sql-template-tag";
import { queryPage } from "../platform/pagination.js";

const MAX_DUPLICATES_PER_FIELD = 5;
const PHONE_FRAGMENT = /^[+( ]*\d[\d ()\u2010-\u2015]*$/;

function toSubstringPattern(text) {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Matches a fragment of a phone number, or every word of a name in any order. */
function createSearchCondition(search) {
  const text = toSearchText(search);
  if (PHONE_FRAGMENT.test(text)) {
    const digits = text.replace(/\D/g, "").replace(/^00(?=224)/, "");
    return sql`phone LIKE ${toSubstringPattern(digits)}`;
  }
  const words = text.split(" ");
  const conditions = words.map((word) => sql`search_name LIKE ${toSubstringPattern(word)}`);
  return join(conditions, " AND ");
}

export function listCouriers(client, { search, status, isOnline, cursor, limit }) {
  const statement = sql`
    SELECT id, full_name, phone, status, vehicle_type, plate, licence_expiry, created_at,
      coalesce(is_online, false) AS is_online,
      (SELECT balance_gnf FROM wallets WHERE wallets.courier_id = couriers.id),
      (SELECT completed_count FROM wallets WHERE wallets.courier_id = couriers.id)
    FROM couriers LEFT JOIN positions ON positions.courier_id = couriers.id
    WHERE ${status ? sql`status = ${status}` : sql`status <> 'deleted'`}
      ${isOnline ? sql`AND is_online` : empty}
      ${search ? sql`AND ${createSearchCondition(search)}` : empty}`;
  return queryPage(client, statement, { sortKey: "createdAt", cursor, limit });
}

/** Returns `{field, id, fullName, phone, status}` of other couriers with the same `field` value. */
export function listDuplicates(client, { id, licenceNumber, plate, momoNumber }) {
  const conditionsByField = {
    licenceNumber: sql`strip_separators(licence_number) = strip_separators(${licenceNumber})`,
    plate: sql`strip_separators(plate) = strip_separators(${plate})`,
    momoNumber: sql`momo_number = ${momoNumber}`,
  };
  const statements = Object.entries(conditionsByField).map(
    ([field, condition]) => sql`(
      SELECT ${field}::text AS field, id, full_name, phone, status FROM couriers
      WHERE ${condition} AND id <> ${id} LIMIT ${MAX_DUPLICATES_PER_FIELD})`,
  );
  return client.queryRows(join(statements, " UNION ALL "));
}

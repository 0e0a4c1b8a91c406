import {
  DEFAULT_LOCALE,
  LOCALES,
  MAX_PAGE_SIZE,
  MAX_REFERENCE_LENGTH,
  MOMO_OPERATORS,
  WITHDRAWAL_VIEWS,
} from "@kolikry/domain";
import { REASON_SCHEMA } from "../platform/freeText.js";
import {
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  createTextSchema,
  ID_ROUTE_SCHEMA,
  UUID_SCHEMA,
} from "../platform/schemas.js";
import { SHORT_ID_SEARCH_SCHEMA } from "../platform/shortIds.js";

const OPERATOR_FILTER = { operator: createEnumSchema(MOMO_OPERATORS) };
const BATCH_PROPERTIES = {
  withdrawalIds: { type: "array", items: UUID_SCHEMA, minItems: 1, maxItems: MAX_PAGE_SIZE },
};

function createSettlementSchema(requiredProperties) {
  return createObjectSchema(
    { ...requiredProperties, state: createEnumSchema(["paid", "failed"]) },
    { reference: createTextSchema(MAX_REFERENCE_LENGTH), reason: REASON_SCHEMA },
  );
}

export const SUMMARY_SCHEMA = { querystring: createObjectSchema({}, OPERATOR_FILTER) };
export const BATCH_SCHEMA = { body: createObjectSchema(BATCH_PROPERTIES) };
export const SETTLEMENT_SCHEMA = { ...ID_ROUTE_SCHEMA, body: createSettlementSchema() };
export const BATCH_SETTLEMENT_SCHEMA = { body: createSettlementSchema(BATCH_PROPERTIES) };

export const LIST_SCHEMA = {
  querystring: createPageQuerySchema({
    ...OPERATOR_FILTER,
    view: { ...createEnumSchema(WITHDRAWAL_VIEWS), default: "open" },
    search: SHORT_ID_SEARCH_SCHEMA,
  }),
};

export const REASSIGNMENT_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  body: createObjectSchema({ claimantId: UUID_SCHEMA, expectedClaimantId: UUID_SCHEMA }),
};

export const DOWNLOAD_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  querystring: createObjectSchema(
    {},
    { locale: { ...createEnumSchema(LOCALES), default: DEFAULT_LOCALE } },
  ),
};

import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PARCEL_DESCRIPTION_LENGTH,
  MAX_REFERENCE_LENGTH,
  normalizeText,
  parsePhoneNumber,
} from "@kolikry/domain";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { assertNoFieldErrors } from "../platform/errors.js";
import {
  allowNull,
  createObjectSchema,
  createTextSchema,
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
  PHONE_INPUT_SCHEMA,
} from "../platform/schemas.js";

const PHONE_FIELDS = ["merchantPhone", "customerPhone"];

export const DELIVERY_REQUEST_SCHEMA = createObjectSchema(
  {
    externalId: createTextSchema(MAX_REFERENCE_LENGTH),
    merchantName: createTextSchema(MAX_NAME_LENGTH),
    merchantPhone: PHONE_INPUT_SCHEMA,
    customerPhone: PHONE_INPUT_SCHEMA,
    pickupLat: LATITUDE_SCHEMA,
    pickupLon: LONGITUDE_SCHEMA,
    pickupAddress: createTextSchema(MAX_ADDRESS_LENGTH),
    dropLat: LATITUDE_SCHEMA,
    dropLon: LONGITUDE_SCHEMA,
    dropAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  },
  {
    orderReference: allowNull(createTextSchema(MAX_REFERENCE_LENGTH)),
    customerName: allowNull(createTextSchema(MAX_NAME_LENGTH)),
    parcelDescription: allowNull(createTextSchema(MAX_PARCEL_DESCRIPTION_LENGTH)),
  },
);

/** Returns a Guinean mobile, a Guinean landline or a foreign number in E.164, or null. */
function parseContactNumber(text) {
  const number = parsePhoneNumberFromString(text, { defaultCountry: "GN", extract: false });
  return parsePhoneNumber(text) ?? (number?.isValid() ? number.number : null);
}

/** Normalizes a `body` that matches DELIVERY_REQUEST_SCHEMA. Absent or blank text becomes null. */
export function parseDeliveryRequest(body) {
  const values = {};
  const errors = {};
  for (const field of Object.keys(DELIVERY_REQUEST_SCHEMA.properties)) {
    const value = body[field] ?? "";
    values[field] = typeof value === "string" ? normalizeText(value) || null : value;
  }
  for (const field of DELIVERY_REQUEST_SCHEMA.required) {
    if (values[field] === null) errors[field] = "required";
  }
  for (const field of PHONE_FIELDS) {
    values[field] &&= parseContactNumber(values[field]);
    if (values[field] === null) errors[field] ??= "invalid_phone";
  }
  assertNoFieldErrors(errors);
  return values;
}

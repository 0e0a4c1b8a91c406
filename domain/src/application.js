import { getLicenceStatus, VEHICLE_TYPES } from "./courier.js";
import { isValidDate } from "./dates.js";
import { MAX_LICENCE_NUMBER_LENGTH, MAX_NAME_LENGTH, MAX_PLATE_LENGTH } from "./limits.js";
import { MOMO_OPERATORS } from "./mobileMoney.js";
import { parsePhoneNumber } from "./phoneNumber.js";
import { normalizeText } from "./text.js";

export const DOCUMENT_KINDS = ["id_card", "vehicle_doc", "selfie"];

function parseLimitedText(text, maxLength) {
  return text.length > maxLength ? { error: "too_long" } : { value: text };
}

function parseEnum(text, allowedValues) {
  return allowedValues.includes(text) ? { value: text } : { error: "invalid" };
}

function parseDate(text) {
  return isValidDate(text) ? { value: text } : { error: "invalid" };
}

function parseMobileNumber(text) {
  const phone = parsePhoneNumber(text);
  return phone ? { value: phone } : { error: "invalid_phone" };
}

const FIELD_PARSERS = {
  fullName: (text) => parseLimitedText(text, MAX_NAME_LENGTH),
  vehicleType: (text) => parseEnum(text, VEHICLE_TYPES),
  plate: (text) => parseLimitedText(text.toUpperCase(), MAX_PLATE_LENGTH),
  licenceNumber: (text) => parseLimitedText(text.toUpperCase(), MAX_LICENCE_NUMBER_LENGTH),
  licenceExpiry: parseDate,
  momoOperator: (text) => parseEnum(text, MOMO_OPERATORS),
  momoNumber: parseMobileNumber,
};

export const APPLICATION_FIELDS = Object.keys(FIELD_PARSERS);
export const MOMO_FIELDS = ["momoOperator", "momoNumber"];

export function isApplicationEditable(status) {
  return status === "draft" || status === "rejected";
}

export function isPlateRequired(vehicleType) {
  return vehicleType !== "bicycle";
}

/**
 * Normalizes the application fields present in `input`, as a draft: a blank field becomes null.
 * Returns `{values, errors}`, where `errors` maps a field to "invalid", "invalid_phone" or "too_long".
 */
export function parseApplicationFields(input) {
  const values = {};
  const errors = {};
  for (const field of APPLICATION_FIELDS.filter((name) => input[name] !== undefined)) {
    const text = normalizeText(input[field] ?? "");
    const { value, error } = text === "" ? { value: null } : FIELD_PARSERS[field](text);
    if (error) errors[field] = error;
    else values[field] = value;
  }
  return { values, errors };
}

/**
 * Checks that `input` can be submitted at `now`. Returns the errors of `parseApplicationFields`
 * plus "required" and "licence_expired"; an empty object means valid.
 */
export function validateApplication(input, now) {
  const { values, errors } = parseApplicationFields(input);
  for (const field of APPLICATION_FIELDS) {
    if (!values[field]) errors[field] ??= "required";
  }
  if (!isPlateRequired(values.vehicleType)) delete errors.plate;
  if (values.licenceExpiry && getLicenceStatus(values.licenceExpiry, now) === "expired") {
    errors.licenceExpiry = "licence_expired";
  }
  return errors;
}

/** Returns the document kinds that are absent from `documents` or were refused. */
export function getMissingDocumentKinds(documents) {
  return DOCUMENT_KINDS.filter(
    (kind) => !documents.some((document) => document.kind === kind && document.state !== "refused"),
  );
}

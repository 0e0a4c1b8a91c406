import {
  getMissingDocumentKinds,
  isApplicationEditable,
  MAX_LICENCE_NUMBER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MOMO_OPERATORS,
  parseApplicationFields,
  validateApplication,
  VEHICLE_TYPES,
} from "@kolikry/domain";
import { ApiError, createValidationError, formatFieldErrors } from "../platform/errors.js";
import { DATE_REQUIREMENT, MOBILE_NUMBER_REQUIREMENT } from "../platform/validation.js";

const FIELD_REQUIREMENTS = {
  fullName: `must have at most ${MAX_NAME_LENGTH} characters`,
  vehicleType: `must be one of ${VEHICLE_TYPES.join(", ")}`,
  plate: `must have at most ${MAX_PLATE_LENGTH} characters`,
  licenceNumber: `must have at most ${MAX_LICENCE_NUMBER_LENGTH} characters`,
  licenceExpiry: DATE_REQUIREMENT,
  momoOperator: `must be one of ${MOMO_OPERATORS.join(", ")}`,
  momoNumber: MOBILE_NUMBER_REQUIREMENT,
};

/** Returns the normalized application fields of `input`, or throws validation_failed. */
export function requireApplicationFields(input) {
  const { values, errors } = parseApplicationFields(input);
  const messages = Object.keys(errors).map((field) => `${field} ${FIELD_REQUIREMENTS[field]}`);
  if (messages.length > 0) throw createValidationError(errors, messages.join("; "));
  return values;
}

export function assertApplicationIsEditable({ status }) {
  if (isApplicationEditable(status)) return;
  throw new ApiError("application_locked", `The application cannot change in status ${status}`);
}

export function assertApplicationIsComplete(courier, documents, now) {
  const fields = validateApplication(courier, now);
  if (fields.licenceExpiry === "licence_expired") {
    throw new ApiError("licence_expired", `licenceExpiry ${courier.licenceExpiry} is in the past`);
  }
  for (const kind of getMissingDocumentKinds(documents)) fields[kind] = "required";
  if (Object.keys(fields).length > 0) {
    throw new ApiError("application_incomplete", formatFieldErrors(fields), { fields });
  }
}

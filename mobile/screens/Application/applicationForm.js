import {
  APPLICATION_FIELDS,
  isPlateRequired,
  MOMO_FIELDS,
  parseApplicationFields,
} from "@kolikry/domain";
import { getMobileMoneyDefaults } from "../../utils/mobileMoneyForm.js";

export const STEPS = [
  { name: "vehicle", fields: ["fullName", "vehicleType", "plate"] },
  { name: "licence", fields: ["licenceNumber", "licenceExpiry", ...MOMO_FIELDS] },
  { name: "documents", fields: [] },
];

export function getDefaultValues(courier) {
  const entries = APPLICATION_FIELDS.map((field) => [field, courier[field] ?? ""]);
  return { ...Object.fromEntries(entries), ...getMobileMoneyDefaults(courier) };
}

/** A courier with a refused photo starts on the documents step. */
export function getInitialStepIndex(courier) {
  const hasRefusedDocument = courier.documents.some(({ state }) => state === "refused");
  return hasRefusedDocument ? STEPS.length - 1 : 0;
}

/** Returns the index of the first step with a field in `errors`, or -1. */
export function findInvalidStepIndex(errors) {
  return STEPS.findIndex(({ fields }) => fields.some((field) => errors[field]));
}

/** Returns the catalogue key of the domain's `errorCode` for `field`. */
export function getFieldErrorKey(field, errorCode) {
  if (errorCode === "required") return `application.required.${field}`;
  return errorCode === "invalid_phone" ? "errors.invalid_phone" : `application.errors.${errorCode}`;
}

/** Returns the valid fields of `formValues`, normalized for the API. */
export function toRequestFields(formValues) {
  const { values } = parseApplicationFields(formValues);
  // The form keeps a typed plate in case the courier switches back from a bicycle.
  return isPlateRequired(values.vehicleType) ? values : { ...values, plate: null };
}

import {
  getMissingDocumentKinds,
  isApplicationEditable,
  validateApplication,
} from "@kolikry/domain";
import { ApiError, formatFieldErrors } from "../platform/errors.js";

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

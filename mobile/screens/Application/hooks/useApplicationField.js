import {
  MAX_LICENCE_NUMBER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  validateApplication,
} from "@kolikry/domain";
import { useFormField } from "../../../hooks/useFormField.js";
import { getFieldErrorKey } from "../applicationForm.js";

const MAX_LENGTHS = {
  fullName: MAX_NAME_LENGTH,
  plate: MAX_PLATE_LENGTH,
  licenceNumber: MAX_LICENCE_NUMBER_LENGTH,
};

/** Registers the application field `name` under the rules that the server applies too. */
export function useApplicationField(control, name) {
  function validateField(value, formValues) {
    const errorCode = validateApplication(formValues, Date.now())[name];
    return errorCode ? getFieldErrorKey(name, errorCode) : true;
  }

  return useFormField({
    control,
    name,
    rules: { validate: validateField },
    messageValues: { maxLength: MAX_LENGTHS[name] },
  });
}

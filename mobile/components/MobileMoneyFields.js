import {
  hasOperatorMismatch,
  MOMO_OPERATOR_NAMES,
  MOMO_OPERATORS,
  parsePhoneNumber,
} from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { OPERATOR_COLORS } from "../constants/theme.js";
import { useFormField } from "../hooks/useFormField.js";
import { validatePhoneInput } from "../utils/phoneInput.js";
import { OptionPicker } from "./OptionPicker.js";
import { PhoneField } from "./PhoneField.js";

const OPERATOR_OPTIONS = MOMO_OPERATORS.map((operator) => ({
  value: operator,
  label: MOMO_OPERATOR_NAMES[operator],
  icon: "wallet",
  iconColor: OPERATOR_COLORS[operator],
}));

/** Registers `momoOperator` and `momoNumber`, with their rules, in the form of `control`. */
export function MobileMoneyFields({ control, onSubmitEditing }) {
  const { t } = useTranslation();
  const operator = useFormField({
    control,
    name: "momoOperator",
    rules: { required: "fields.operatorRequired" },
  });
  const number = useFormField({
    control,
    name: "momoNumber",
    rules: { validate: validatePhoneInput },
  });
  const phone = parsePhoneNumber(number.value);
  const hasMismatch = phone !== null && hasOperatorMismatch(operator.value, phone);

  return (
    <>
      <OptionPicker
        label={t("fields.operator")}
        options={OPERATOR_OPTIONS}
        {...operator.pickerProps}
      />
      <PhoneField
        label={t("fields.mobileMoneyNumber")}
        hint={
          hasMismatch &&
          t("fields.operatorMismatch", { operator: MOMO_OPERATOR_NAMES[operator.value] })
        }
        onSubmitEditing={onSubmitEditing}
        {...number.inputProps}
      />
    </>
  );
}

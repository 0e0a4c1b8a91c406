import { formatNationalNumber } from "@kolikry/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button.js";
import { DateField } from "../../../components/DateField.js";
import { MobileMoneyFields } from "../../../components/MobileMoneyFields.js";
import { OnboardingCard } from "../../../components/OnboardingCard.js";
import { RejectionNotice } from "../../../components/RejectionNotice.js";
import { TextField } from "../../../components/TextField.js";
import { useApplicationField } from "../hooks/useApplicationField.js";

export function LicenceStep({ form, phone, onContinue }) {
  const { t } = useTranslation();
  const licenceNumber = useApplicationField(form.control, "licenceNumber");
  const licenceExpiry = useApplicationField(form.control, "licenceExpiry");
  const momoNumber = useWatch({ control: form.control, name: "momoNumber" });
  const signInNumber = formatNationalNumber(phone);

  function setValidatedValue(field, value) {
    form.setValue(field, value, { shouldValidate: true });
  }

  return (
    <OnboardingCard footer={<Button label={t("common.continue")} onPress={onContinue} />}>
      <RejectionNotice />
      <TextField
        label={t("application.labels.licenceNumber")}
        icon="card-account-details-outline"
        autoCapitalize="characters"
        returnKeyType="done"
        {...licenceNumber.inputProps}
      />
      <DateField
        label={t("application.labels.licenceExpiry")}
        {...licenceExpiry.pickerProps}
        onChange={(date) => setValidatedValue("licenceExpiry", date)}
      />
      <MobileMoneyFields control={form.control} onSubmitEditing={onContinue} />
      {momoNumber === "" && (
        <Button
          label={t("application.useSignInNumber", { number: signInNumber })}
          variant="secondary"
          isCompact
          onPress={() => setValidatedValue("momoNumber", signInNumber)}
        />
      )}
    </OnboardingCard>
  );
}

import { isPlateRequired, VEHICLE_TYPES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button.js";
import { Notice } from "../../../components/Notice.js";
import { OnboardingCard } from "../../../components/OnboardingCard.js";
import { OptionPicker } from "../../../components/OptionPicker.js";
import { RejectionNotice } from "../../../components/RejectionNotice.js";
import { TextField } from "../../../components/TextField.js";
import { VEHICLE_ICONS } from "../../../constants/icons.js";
import { useApplicationField } from "../hooks/useApplicationField.js";

export function VehicleStep({ form, onContinue }) {
  const { t } = useTranslation();
  const fullName = useApplicationField(form.control, "fullName");
  const vehicleType = useApplicationField(form.control, "vehicleType");
  const plate = useApplicationField(form.control, "plate");
  const vehicleOptions = VEHICLE_TYPES.map((type) => ({
    value: type,
    label: t(`common.vehicles.${type}`),
    icon: VEHICLE_ICONS[type],
  }));

  return (
    <OnboardingCard footer={<Button label={t("common.continue")} onPress={onContinue} />}>
      <RejectionNotice />
      <TextField
        label={t("application.labels.fullName")}
        placeholder={t("application.fullNamePlaceholder")}
        icon="account"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        {...fullName.inputProps}
      />
      <OptionPicker
        label={t("application.labels.vehicleType")}
        options={vehicleOptions}
        {...vehicleType.pickerProps}
      />
      {isPlateRequired(vehicleType.value) ? (
        <TextField
          label={t("application.labels.plate")}
          placeholder="RC 1234 AB"
          icon="card-text-outline"
          autoCapitalize="characters"
          returnKeyType="next"
          onSubmitEditing={onContinue}
          {...plate.inputProps}
        />
      ) : (
        <Notice tone="neutral" message={t("application.bicycleNote")} />
      )}
    </OnboardingCard>
  );
}

import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton.js";
import { OnboardingScreen } from "../../components/OnboardingScreen.js";
import { ROUTES } from "../../constants/routes.js";
import { useCourier } from "../../hooks/useCourier.js";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { STEPS } from "./applicationForm.js";
import { DocumentsStep } from "./components/DocumentsStep.js";
import { LicenceStep } from "./components/LicenceStep.js";
import { StepIndicator } from "./components/StepIndicator.js";
import { VehicleStep } from "./components/VehicleStep.js";
import { useApplicationForm } from "./hooks/useApplicationForm.js";

export function ApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  const courier = useCourier().data;
  const {
    form,
    stepIndex,
    isSubmitting,
    submitError,
    openNextStep,
    openPreviousStep,
    submitApplication,
  } = useApplicationForm(courier);
  const stepName = STEPS[stepIndex].name;
  const isFirstStep = stepIndex === 0;

  useHardwareBack(() => {
    if (!isFirstStep) openPreviousStep();
    return !isFirstStep;
  });

  // A new courier has no screen to go back to, and no Profile tab for support or signing out.
  const accountButton = (
    <IconButton
      icon="account-cog"
      label={t("profile.account")}
      variant="onBrand"
      onPress={() => navigation.navigate(ROUTES.account)}
    />
  );

  return (
    <OnboardingScreen
      title={t(`application.steps.${stepName}`)}
      onBack={isFirstStep ? navigation.goBack : openPreviousStep}
      leading={isFirstStep && courier.status === "draft" ? accountButton : null}
      trailing={<StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />}
    >
      {stepName === "vehicle" && <VehicleStep form={form} onContinue={openNextStep} />}
      {stepName === "licence" && (
        <LicenceStep form={form} phone={courier.phone} onContinue={openNextStep} />
      )}
      {stepName === "documents" && (
        <DocumentsStep
          documents={courier.documents}
          vehicleType={form.getValues("vehicleType")}
          isSubmitting={isSubmitting}
          submitError={submitError}
          onSubmit={submitApplication}
        />
      )}
    </OnboardingScreen>
  );
}

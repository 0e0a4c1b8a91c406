import { formatGnf, getNextStep } from "@kolikry/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button.js";
import { ConfirmDialog } from "../../../components/ConfirmDialog.js";
import { TapGuard } from "../../../components/TapGuard.js";

const STEP_ICONS = {
  at_pickup: "map-marker-check",
  picked_up: "package-variant-closed-check",
  delivered: "check-bold",
};

export function StepButton({ delivery, onStep }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const step = getNextStep(delivery.state);

  function handlePress() {
    if (step === "delivered") setIsConfirming(true);
    else onStep(step);
  }

  function confirmDelivery() {
    setIsConfirming(false);
    onStep("delivered");
  }

  return (
    <>
      <TapGuard resetKey={step}>
        <Button label={t(`delivery.steps.${step}`)} icon={STEP_ICONS[step]} onPress={handlePress} />
      </TapGuard>
      <ConfirmDialog
        hasTapGuard
        isVisible={isConfirming}
        icon="package-variant-closed-check"
        tone="success"
        title={t("delivery.confirmation.title")}
        message={t("delivery.confirmation.message", { earning: formatGnf(delivery.earningGnf) })}
        confirmLabel={t("delivery.confirmation.confirm")}
        cancelLabel={t("delivery.notYet")}
        onConfirm={confirmDelivery}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

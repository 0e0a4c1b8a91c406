import { formatGnf, getNextStep } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button.js";
import { TapGuard } from "../../../components/TapGuard.js";
import { useConfirm } from "../../../context/ConfirmContext.js";

const STEP_ICONS = {
  at_pickup: "map-marker-check",
  picked_up: "package-variant-closed-check",
  delivered: "check-bold",
};

export function StepButton({ delivery, onStep }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const step = getNextStep(delivery.state);

  function confirmDelivery() {
    return requestConfirmation({
      hasTapGuard: true,
      icon: "package-variant-closed-check",
      tone: "success",
      title: t("delivery.confirmation.title"),
      message: t("delivery.confirmation.message", { earning: formatGnf(delivery.earningGnf) }),
      confirmLabel: t("delivery.confirmation.confirm"),
      cancelLabel: t("delivery.notYet"),
    });
  }

  async function handlePress() {
    if (step !== "delivered" || (await confirmDelivery())) onStep(step);
  }

  return (
    <TapGuard resetKey={step}>
      <Button label={t(`delivery.steps.${step}`)} icon={STEP_ICONS[step]} onPress={handlePress} />
    </TapGuard>
  );
}

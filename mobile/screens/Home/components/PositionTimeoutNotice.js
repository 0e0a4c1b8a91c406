import { MINUTE_MS, POSITION_TIMEOUT_MS } from "@kolikry/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice.js";
import { BatteryGuideSheet } from "./BatteryGuideSheet.js";

export function PositionTimeoutNotice() {
  const { t } = useTranslation();
  const [isGuideVisible, setIsGuideVisible] = useState(false);

  return (
    <>
      <Notice
        icon="battery-alert-variant"
        title={t("home.notices.position_timeout.title")}
        message={t("home.notices.position_timeout.message", {
          minutes: POSITION_TIMEOUT_MS / MINUTE_MS,
        })}
        actionLabel={t("home.actions.openBatteryGuide")}
        onAction={() => setIsGuideVisible(true)}
      />
      <BatteryGuideSheet isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </>
  );
}

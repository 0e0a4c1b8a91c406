import { useTranslation } from "react-i18next";
import { useLinks } from "../hooks/useLinks.js";
import { Notice } from "./Notice.js";

const APP_SETTINGS = { labelKey: "common.openSettings", linkName: "openAppSettings" };
const LOCATION_SETTINGS = {
  labelKey: "home.actions.openLocationSettings",
  linkName: "openLocationSettings",
};

const NOTICES = {
  location_denied: { tone: "danger", icon: "map-marker-off", action: APP_SETTINGS },
  location_approximate: { tone: "danger", icon: "map-marker-radius", action: APP_SETTINGS },
  location_disabled: { tone: "danger", icon: "crosshairs-off", action: LOCATION_SETTINGS },
  location_unavailable: { tone: "warning", icon: "crosshairs-question" },
  foreground_only: { tone: "warning", icon: "cellphone-lock" },
  notifications_blocked: { tone: "warning", icon: "bell-off", action: APP_SETTINGS },
};

export const DEVICE_NOTICE_CODES = Object.keys(NOTICES);

/** Explains the location or notification problem `code`, and links to its system setting. */
export function DeviceNotice({ code }) {
  const { t } = useTranslation();
  const links = useLinks();
  const { action, ...appearance } = NOTICES[code];

  return (
    <Notice
      {...appearance}
      title={t(`home.notices.${code}.title`)}
      message={t(`home.notices.${code}.message`)}
      actionLabel={action && t(action.labelKey)}
      onAction={() => links[action.linkName]()}
    />
  );
}

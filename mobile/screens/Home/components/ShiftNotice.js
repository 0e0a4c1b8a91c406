import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DEVICE_NOTICE_CODES, DeviceNotice } from "../../../components/DeviceNotice.js";
import { ErrorNotice } from "../../../components/ErrorNotice.js";
import { Notice } from "../../../components/Notice.js";
import { ROUTES } from "../../../constants/routes.js";
import { useContactSupport } from "../../../context/SupportContext.js";
import { useCourier } from "../../../hooks/useCourier.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { PositionTimeoutNotice } from "./PositionTimeoutNotice.js";

const ACCOUNT_NOTICES = {
  pending: { tone: "neutral", icon: "timer-sand", actionName: "openApplication" },
  not_approved: { tone: "brand", icon: "timer-sand", actionName: "openApplication" },
  rejected: { tone: "danger", icon: "file-alert", actionName: "openApplication" },
  suspended: { tone: "danger", icon: "account-lock", actionName: "openApplication" },
  licence_expired: { tone: "danger", icon: "card-account-details", actionName: "sendLicence" },
  licence_expiring: { tone: "warning", icon: "card-account-details", actionName: "sendLicence" },
};

function AccountNotice({ code }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();
  const { data: courier } = useCourier();
  const { formatDate } = useFormatters();
  const { actionName, ...appearance } = ACCOUNT_NOTICES[code];
  const actions = {
    openApplication: () => navigation.navigate(ROUTES.applicationStatus),
    sendLicence: () =>
      contactSupport({
        subject: t("support.licenceSubject"),
        message: t("support.licenceMessage"),
      }),
  };

  return (
    <Notice
      {...appearance}
      title={t(`home.notices.${code}.title`)}
      message={t(`home.notices.${code}.message`, { date: formatDate(courier.licenceExpiry) })}
      actionLabel={t(`home.actions.${actionName}`)}
      onAction={actions[actionName]}
    />
  );
}

/** `code` comes from `getNoticeCode`. One without a notice of its own is a failed request. */
export function ShiftNotice({ code, onRetry }) {
  const { t } = useTranslation();

  if (code in ACCOUNT_NOTICES) return <AccountNotice code={code} />;
  if (DEVICE_NOTICE_CODES.includes(code)) return <DeviceNotice code={code} />;
  if (code === "position_timeout") return <PositionTimeoutNotice />;
  return (
    <ErrorNotice
      error={{ code }}
      title={t("home.switchFailed")}
      actionLabel={t("common.retry")}
      onAction={onRetry}
    />
  );
}

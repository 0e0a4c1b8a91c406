import { useTranslation } from "react-i18next";
import { useCourier } from "../hooks/useCourier.js";
import { Notice } from "./Notice.js";

/** The reviewer's reason, while the application is rejected. */
export function RejectionNotice() {
  const { t } = useTranslation();
  const { status, rejectionReason } = useCourier().data;
  if (status !== "rejected") return null;

  return (
    <Notice
      icon="message-text"
      title={t("applicationStatus.teamMessage")}
      message={rejectionReason}
    />
  );
}

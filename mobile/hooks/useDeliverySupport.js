import { formatShortId } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { useContactSupport } from "../context/SupportContext.js";

/** Returns a function that opens a support mail with the reference of `delivery`. */
export function useDeliverySupport(delivery) {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();

  return () =>
    contactSupport({
      subject: t("delivery.supportSubject"),
      reference: formatShortId(delivery.id),
    });
}

import { formatPhoneNumber } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { showToast } from "../utils/toast.js";
import { useLinks } from "./useLinks.js";

/** Returns a function that dials `phone`, or shows the number when the dialer does not open. */
export function useCallPhone() {
  const { t } = useTranslation();
  const links = useLinks();

  return async function callPhone(phone) {
    const isDialerOpen = await links.callPhone(phone);
    if (!isDialerOpen) {
      showToast(t("delivery.callFailed", { phone: formatPhoneNumber(phone) }), "danger");
    }
  };
}

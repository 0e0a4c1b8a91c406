import { useTranslation } from "react-i18next";
import { Badge } from "./Badge.js";

/** The order reference and parcel description of `delivery`. Either can be null. */
export function ParcelBadge({ delivery: { orderReference, parcelDescription } }) {
  const { t } = useTranslation();
  const order = orderReference && t("delivery.order", { reference: orderReference });
  const label = [order, parcelDescription].filter(Boolean).join(" · ");

  return label ? <Badge label={label} tone="brand" /> : null;
}

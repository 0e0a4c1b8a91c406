import { useTranslation } from "react-i18next";
import { Badge } from "./Badge.js";

const STATE_TONES = {
  requested: "warning",
  processing: "brand",
  paid: "success",
  failed: "danger",
};

export function WithdrawalBadge({ state, style }) {
  const { t } = useTranslation();

  return <Badge label={t(`wallet.states.${state}`)} tone={STATE_TONES[state]} style={style} />;
}

import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge.jsx";

const TONES_BY_STATE = {
  requested: "warning",
  processing: "brand",
  paid: "success",
  failed: "danger",
};

export function WithdrawalBadge({ state }) {
  const { t } = useTranslation();
  return <StatusBadge tone={TONES_BY_STATE[state]}>{t(`withdrawals.states.${state}`)}</StatusBadge>;
}

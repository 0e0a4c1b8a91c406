import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { useTranslation } from "react-i18next";

export function useErrorMessage() {
  const { t } = useTranslation();
  return function getErrorMessage({ code, retryAfterSeconds = 0 }) {
    const minuteCount = Math.ceil((retryAfterSeconds * SECOND_MS) / MINUTE_MS);
    return t([`errors.${code}`, "errors.internal_error"], { minuteCount });
  };
}

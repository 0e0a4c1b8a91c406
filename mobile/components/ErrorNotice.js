import { useTranslation } from "react-i18next";
import { describeError } from "../utils/describeError.js";
import { Notice } from "./Notice.js";

export function ErrorNotice({ error, ...noticeProps }) {
  const { t } = useTranslation();

  return error ? <Notice tone="danger" message={describeError(error, t)} {...noticeProps} /> : null;
}

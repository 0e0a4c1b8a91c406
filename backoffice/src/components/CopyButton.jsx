import { ActionIcon, Tooltip } from "@mantine/core";
import { useClipboard } from "@mantine/hooks";
import { mdiCheck, mdiContentCopy } from "@mdi/js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast } from "../utils/toasts.jsx";
import { Icon } from "./Icon.jsx";

export function CopyButton({ value, label }) {
  const { t } = useTranslation();
  const { copy, copied: isCopied, error } = useClipboard();

  // After a silent failure, a reviewer would paste the previous courier's number.
  useEffect(() => {
    if (error) showErrorToast(t("common.copyFailed"));
  }, [error, t]);

  return (
    <Tooltip label={isCopied ? t("common.copied") : label}>
      <ActionIcon
        size={30}
        color={isCopied ? "success" : undefined}
        aria-label={label}
        onClick={() => copy(String(value))}
      >
        <Icon path={isCopied ? mdiCheck : mdiContentCopy} size={16} />
      </ActionIcon>
    </Tooltip>
  );
}

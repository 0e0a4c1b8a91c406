import { Modal } from "@mantine/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../context/SessionContext.jsx";

/** Mantine returns the focus when a modal closes, but not when it unmounts. */
function useFocusReturnOnUnmount() {
  const [trigger] = useState(() => document.activeElement);
  useEffect(() => () => trigger.focus(), [trigger]);
}

/** A modal that is open while it is mounted. A click outside it never discards its content. */
export function Dialog({ isDismissible = true, ...modalProps }) {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  useFocusReturnOnUnmount();
  return (
    <Modal
      opened
      size={500}
      returnFocus={false}
      closeOnClickOutside={false}
      closeOnEscape={isDismissible && !isExpired}
      withCloseButton={isDismissible}
      closeButtonProps={{ "aria-label": t("common.close"), radius: "xl", size: "lg" }}
      {...modalProps}
    />
  );
}

import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { SupportAddressSheet } from "../components/SupportAddressSheet.js";
import { useSupportMail } from "../hooks/useSupportMail.js";
import { useSheetQueue } from "./SheetQueueContext.js";

const SupportContext = createContext(null);

export function SupportProvider({ children }) {
  const { t } = useTranslation();
  const { supportEmail, composeMail } = useSupportMail();
  const [sheet, setSheet] = useState({ isVisible: false, subject: "" });
  const [mail, setMail] = useState(null);
  // iOS presents the composer as a modal, so it must not overlap with a sheet.
  const { isPresented, dequeueSheet } = useSheetQueue({
    isVisible: mail !== null,
    isUrgent: false,
    onClose: () => setMail(null),
  });

  const openComposer = useEffectEvent(async () => {
    const hasMailApp = await composeMail(mail);
    setMail(null);
    dequeueSheet();
    if (!hasMailApp) setSheet({ isVisible: true, subject: mail.subject });
  });

  useEffect(() => {
    if (isPresented) openComposer();
  }, [isPresented]);

  function contactSupport({ subject = t("support.defaultSubject"), reference, message } = {}) {
    setMail({ subject: reference ? `${subject} · ${reference}` : subject, body: message });
  }

  return (
    <SupportContext value={contactSupport}>
      {children}
      <SupportAddressSheet
        {...sheet}
        address={supportEmail}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </SupportContext>
  );
}

/**
 * Returns `contactSupport({subject, reference, message})`, which opens a prepared mail, or shows
 * the support address when the phone has no mail app. Every option is optional.
 */
export function useContactSupport() {
  return useContext(SupportContext);
}

import { createContext, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { SupportAddressSheet } from "../components/SupportAddressSheet.js";
import { useSupportMail } from "../hooks/useSupportMail.js";

const SupportContext = createContext(null);

export function SupportProvider({ children }) {
  const { t } = useTranslation();
  const { supportEmail, composeMail } = useSupportMail();
  const [sheet, setSheet] = useState({ isVisible: false, subject: "" });

  async function contactSupport({
    subject = t("support.defaultSubject"),
    reference,
    message,
  } = {}) {
    const fullSubject = reference ? `${subject} · ${reference}` : subject;
    const isComposerOpen = await composeMail({ subject: fullSubject, body: message });
    if (!isComposerOpen) setSheet({ isVisible: true, subject: fullSubject });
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

import { createContext, useContext, useEffect, useId, useMemo, useRef, useState } from "react";
import { ConfirmDialog } from "../components/ConfirmDialog.js";

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  // The content outlives `isVisible`, so that the dialog keeps its text during its exit animation.
  const [content, setContent] = useState({});
  const [isVisible, setIsVisible] = useState(false);
  const requestRef = useRef(null);

  const dialog = useMemo(() => {
    function settleRequest(isConfirmed) {
      requestRef.current?.resolve(isConfirmed);
      requestRef.current = null;
      setIsVisible(false);
    }

    function requestConfirmation(callerId, nextContent) {
      // A double tap makes two requests, of which only the last can be confirmed.
      settleRequest(false);
      setContent(nextContent);
      setIsVisible(true);
      return new Promise((resolve) => {
        requestRef.current = { callerId, resolve };
      });
    }

    function cancelRequest(callerId) {
      if (requestRef.current?.callerId === callerId) settleRequest(false);
    }

    return { requestConfirmation, settleRequest, cancelRequest };
  }, []);

  return (
    <ConfirmContext value={dialog}>
      {children}
      <ConfirmDialog
        {...content}
        isVisible={isVisible}
        onConfirm={() => dialog.settleRequest(true)}
        onCancel={() => dialog.settleRequest(false)}
      />
    </ConfirmContext>
  );
}

/**
 * Returns `requestConfirmation({icon, tone, title, message, details, confirmLabel, cancelLabel})`,
 * which resolves to true when the courier confirms, and to false when the dialog closes in any
 * other way. The dialog closes when the calling component unmounts.
 */
export function useConfirm() {
  const dialog = useContext(ConfirmContext);
  const callerId = useId();

  useEffect(() => () => dialog.cancelRequest(callerId), [dialog, callerId]);

  return (content) => dialog.requestConfirmation(callerId, content);
}

import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";
import { useOffer } from "../../../hooks/useOffer.js";
import { useOfferAnnouncement } from "./useOfferAnnouncement.js";

const AUTO_DISMISS_DELAY_MS = 3000;

/** Extends `useOffer`. After `isVisible` turns false, it keeps the offer for the exit animation. */
export function useOfferSheet() {
  const current = useOffer();
  const isVisible = current.offer !== null;
  const [displayed, setDisplayed] = useState(current);
  if (isVisible && !shallow(current, displayed)) setDisplayed(current);

  const { offer, status, dismissOffer } = displayed;
  const hasEnded = status === "expired" || status === "taken";
  useOfferAnnouncement({ offer, status, hasEnded });

  useEffect(() => {
    if (!isVisible || !hasEnded) return undefined;
    const timeoutId = setTimeout(dismissOffer, AUTO_DISMISS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible, hasEnded, dismissOffer]);

  return { ...displayed, isVisible, hasEnded };
}

import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/** `status` is "loading", "signed_out" or "signed_in". `hasEnded` means the server ended it. */
export function useSession() {
  const { session } = useServices();
  return {
    status: useStore(session.store, (state) => state.status),
    hasEnded: useStore(session.noticeStore, (state) => state.hasEnded),
    dismissEndedNotice: session.dismissEndedNotice,
  };
}

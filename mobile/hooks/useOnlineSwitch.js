import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";
import { useCourier } from "./useCourier.js";

/**
 * `phase` is "idle", "locating" or "sending". `problem` is the error code of the last attempt to
 * switch, and `trackingProblem` the `location_*` code that has interrupted a running shift.
 */
export function useOnlineSwitch() {
  const { shift, tracking, alerts } = useServices();
  const { isOnline, offlineReason } = useCourier().data;

  return {
    isOnline,
    offlineReason: isOnline ? null : offlineReason,
    phase: useStore(shift.store, (state) => state.phase),
    problem: useStore(shift.store, (state) => state.problem),
    trackingProblem: useStore(tracking.store, (state) => state.trackingProblem),
    isForegroundOnly: useStore(tracking.store, (state) => state.isForegroundOnly),
    areNotificationsBlocked: useStore(alerts.store, (state) => state.areNotificationsBlocked),
    goOnline: shift.goOnline,
    goOffline: shift.goOffline,
    dismissProblem: shift.dismissProblem,
  };
}

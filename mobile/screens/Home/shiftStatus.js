import { getLicenceStatus, getOnlineRefusal } from "@kolikry/domain";

/** Returns the key of `home.status` that describes the shift. */
export function getShiftStatus({ onlineSwitch, courier, isConnected, now }) {
  const { isOnline, phase, trackingProblem } = onlineSwitch;
  if (phase === "locating") return "locating";
  if (phase === "sending") return isOnline ? "goingOffline" : "goingOnline";
  if (!isOnline && getOnlineRefusal(courier, now)) return "blocked";
  if (!isConnected) return "disconnected";
  if (!isOnline) return "offline";
  return trackingProblem ? "untracked" : "online";
}

/** Returns the code of the most urgent notice, or undefined. One at a time keeps the map visible. */
export function getNoticeCode({ onlineSwitch, courier, now }) {
  const { isOnline, problem, offlineReason } = onlineSwitch;
  if (courier.status === "pending" && problem === "not_approved") return problem;
  if (courier.status !== "approved") return courier.status;

  const licenceStatus = getLicenceStatus(courier.licenceExpiry, now);
  return [
    licenceStatus === "expired" && "licence_expired",
    problem,
    isOnline && onlineSwitch.trackingProblem,
    isOnline && onlineSwitch.isForegroundOnly && "foreground_only",
    offlineReason === "position_timeout" && offlineReason,
    isOnline && onlineSwitch.areNotificationsBlocked && "notifications_blocked",
    licenceStatus === "expiring" && "licence_expiring",
  ].find(Boolean);
}

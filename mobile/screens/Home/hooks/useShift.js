import { useEffect } from "react";
import { useConnectivity } from "../../../hooks/useConnectivity.js";
import { useCourier } from "../../../hooks/useCourier.js";
import { useHaptics } from "../../../hooks/useHaptics.js";
import { useOnlineSwitch } from "../../../hooks/useOnlineSwitch.js";
import { getNoticeCode, getShiftStatus } from "../shiftStatus.js";

export function useShift() {
  const onlineSwitch = useOnlineSwitch();
  const { data: courier } = useCourier();
  const { isConnected } = useConnectivity();
  const { playTap, playError } = useHaptics();
  const { isOnline, phase, problem, goOnline, goOffline, dismissProblem } = onlineSwitch;
  const state = { onlineSwitch, courier, isConnected, now: Date.now() };

  useEffect(() => {
    if (problem) playError();
  }, [problem, playError]);

  // A refusal for an expired licence is obsolete once a reviewer has entered the renewed one.
  useEffect(() => dismissProblem, [courier.licenceExpiry, dismissProblem]);

  function toggleOnline() {
    playTap();
    if (isOnline) goOffline();
    else goOnline();
  }

  return {
    status: getShiftStatus(state),
    noticeCode: getNoticeCode(state),
    isOnline,
    isBusy: phase !== "idle",
    isConnected,
    toggleOnline,
  };
}

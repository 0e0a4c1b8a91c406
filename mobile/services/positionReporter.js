import { POSITION_INTERVAL_MS, SECOND_MS } from "@kolikry/domain";
import { createTimer } from "./timer.js";

// The system delivers fixes at slightly uneven intervals. Skipping one would double the gap.
const EARLY_REPORT_TOLERANCE_MS = 3 * SECOND_MS;

/**
 * Sends the latest position once per POSITION_INTERVAL_MS, whether or not it has changed. A timer
 * drives it in the foreground, and the location task where timers are paused.
 */
export function createPositionReporter({ api, position, tracking, onResponse }) {
  const timer = createTimer();
  let isRunning = false;
  let dueAtMs = 0;

  async function sendPosition() {
    const hasAccess = await tracking.checkSources();
    if (!hasAccess || !position.getPosition()) return;
    // A failed report is not retried, because the next one replaces it.
    const response = await api.sendPosition(position.getPosition()).catch(() => null);
    if (response && isRunning) await onResponse(response);
  }

  function scheduleReport(delayMs) {
    dueAtMs = Date.now() + delayMs;
    timer.startTimer(delayMs, () => {
      scheduleReport(POSITION_INTERVAL_MS);
      sendPosition();
    });
  }

  async function reportPositionIfDue() {
    const remainingMs = Math.max(0, dueAtMs - Date.now());
    const wasClockSetBack = remainingMs > POSITION_INTERVAL_MS + EARLY_REPORT_TOLERANCE_MS;
    const earlyMs = wasClockSetBack ? 0 : remainingMs;
    if (!isRunning || earlyMs > EARLY_REPORT_TOLERANCE_MS) return;
    scheduleReport(POSITION_INTERVAL_MS + earlyMs);
    await sendPosition();
  }

  function startReporting() {
    isRunning = true;
    scheduleReport(POSITION_INTERVAL_MS);
    // After a relaunch the server's timeout may be close, so the first fix is reported at once.
    if (!position.getPosition()) dueAtMs = 0;
  }

  function stopReporting() {
    isRunning = false;
    timer.stopTimer();
  }

  return { startReporting, stopReporting, reportPositionIfDue };
}

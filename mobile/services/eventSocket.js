import { SECOND_MS, UNAUTHORIZED_CLOSE_CODE } from "@kolikry/domain";
import { calculateBackoffMs } from "./retry.js";
import { createTimer } from "./timer.js";

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const REPLY_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Keeps one authenticated WebSocket open between `openSocket` and `closeSocket`. `onFrame` gets
 * every frame, including "ready" after each reconnect. `onConnectFailure` runs once per outage.
 */
export function createEventSocket({ config, device, session, onFrame, onConnectFailure }) {
  const url = `${config.apiUrl.replace(/^http/, "ws")}/events`;
  // Each state except "closed" has exactly one deadline, so they share one timer.
  const timer = createTimer();
  let state = "closed"; // Or "connecting", "open", "awaiting_pong", "backing_off".
  let socket = null;
  let failureCount = 0;
  let hasFailedToConnect = false;

  function closeSocket() {
    timer.stopTimer();
    state = "closed";
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function openSocket() {
    closeSocket();
    state = "connecting";
    timer.startTimer(REPLY_TIMEOUT_MS, scheduleReconnect);
    socket = new device.WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token: session.getToken() }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    // A close event follows every error.
    socket.onerror = () => {};
  }

  function scheduleReconnect() {
    if (state === "connecting" && !hasFailedToConnect) {
      hasFailedToConnect = true;
      onConnectFailure();
    }
    closeSocket();
    state = "backing_off";
    failureCount += 1;
    timer.startTimer(calculateBackoffMs(failureCount), openSocket);
  }

  function sendPing() {
    state = "awaiting_pong";
    timer.startTimer(REPLY_TIMEOUT_MS, scheduleReconnect);
    socket.send(JSON.stringify({ type: "ping" }));
  }

  function handleMessage({ data }) {
    state = "open";
    failureCount = 0;
    hasFailedToConnect = false;
    timer.startTimer(HEARTBEAT_INTERVAL_MS, sendPing);
    onFrame(JSON.parse(data));
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) session.handleUnauthorized();
    else scheduleReconnect();
  }

  /** Pings now instead of at the next heartbeat. */
  function checkConnection() {
    if (state === "open") sendPing();
  }

  /** Reconnects now instead of at the end of the backoff. */
  function skipBackoff() {
    if (state === "backing_off") openSocket();
  }

  return {
    openSocket,
    closeSocket,
    checkConnection,
    skipBackoff,
    checkDeadline: timer.fireTimerIfDue,
  };
}

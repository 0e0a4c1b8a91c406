import { MINUTE_MS, UNAUTHORIZED_CLOSE_CODE } from "@kolikry/domain";

export const TRY_AGAIN_CLOSE_CODE = 1013;

const LIVENESS_CHECK_INTERVAL_MS = MINUTE_MS;

export function sendFrame(socket, frame) {
  socket.send(JSON.stringify(frame));
}

/** Returns the JSON value of a received frame, or null if it is malformed. */
export function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

export function closeWithError(logger, socket, error) {
  if (error.code === "unauthorized") return socket.close(UNAUTHORIZED_CLOSE_CODE);
  logger.warn({ err: error }, "closing socket");
  socket.close(TRY_AGAIN_CLOSE_CODE);
}

/**
 * Terminates `socket` once its peer stops answering. An idle peer gets a protocol-level ping, which
 * a phone answers even while its JavaScript timers are paused.
 */
export function monitorLiveness(socket) {
  let idleIntervalCount = 0;
  const resetIdleCount = () => (idleIntervalCount = 0);
  const timer = setInterval(() => {
    if (idleIntervalCount === 1) socket.ping();
    if (idleIntervalCount === 2) socket.terminate();
    idleIntervalCount++;
  }, LIVENESS_CHECK_INTERVAL_MS);
  socket.on("message", resetIdleCount);
  socket.on("pong", resetIdleCount);
  socket.on("close", () => clearInterval(timer));
}

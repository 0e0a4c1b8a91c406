import { SECOND_MS } from "@kolikry/domain";
import { TRY_AGAIN_CLOSE_CODE } from "./socket.js";

const MAX_UNAUTHENTICATED_SOCKETS = 2000;
const AUTH_FRAME_TIMEOUT_MS = 10 * SECOND_MS;
// Not 4401: on a slow link the frame can be late although the session is valid.
const AUTH_TIMEOUT_CLOSE_CODE = 4408;

/** Returns `trackSocket(socket)`, which limits the number and age of sockets without a first frame. */
export function createUnauthenticatedSocketTracker() {
  const sockets = new Set();

  // Refusing the newest socket would let silent ones lock every courier out.
  function evictOldestSocket() {
    const [oldestSocket] = sockets;
    sockets.delete(oldestSocket);
    oldestSocket.close(TRY_AGAIN_CLOSE_CODE);
  }

  return function trackSocket(socket) {
    if (sockets.size >= MAX_UNAUTHENTICATED_SOCKETS) evictOldestSocket();
    const timer = setTimeout(() => socket.close(AUTH_TIMEOUT_CLOSE_CODE), AUTH_FRAME_TIMEOUT_MS);
    function releaseSocket() {
      clearTimeout(timer);
      sockets.delete(socket);
    }
    sockets.add(socket);
    socket.once("message", releaseSocket);
    socket.once("close", releaseSocket);
  };
}

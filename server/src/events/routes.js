import websocket from "@fastify/websocket";
import { SECOND_MS, UNAUTHORIZED_CLOSE_CODE } from "@kolikry/domain";
import {
  closeWithError,
  monitorLiveness,
  parseFrame,
  sendFrame,
  TRY_AGAIN_CLOSE_CODE,
} from "./socket.js";
import { createSubscriptions } from "./subscriptions.js";

const MAX_FRAME_BYTES = 1024;
const MAX_UNAUTHENTICATED_SOCKETS = 2000;
const AUTH_FRAME_TIMEOUT_MS = 10 * SECOND_MS;
// Not 4401: on a slow link the frame can be late although the session is valid.
const AUTH_TIMEOUT_CLOSE_CODE = 4408;
// Bounds how long a dead peer delays a shutdown.
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2 * SECOND_MS;

// Any client can cause these errors with an invalid frame, and ws has already closed its socket.
function logSocketError(error, socket, request) {
  request.log.debug({ err: error }, "socket error");
}

export async function registerEventRoute(server, dependencies) {
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS };
  await server.register(websocket, { options, errorHandler: logSocketError });
  const subscriptions = await createSubscriptions(dependencies);
  server.addHook("onClose", subscriptions.close);
  const unauthenticatedSockets = new Set();

  function limitUnauthenticatedTime(socket) {
    const timer = setTimeout(() => socket.close(AUTH_TIMEOUT_CLOSE_CODE), AUTH_FRAME_TIMEOUT_MS);
    function releaseSocket() {
      clearTimeout(timer);
      unauthenticatedSockets.delete(socket);
    }
    unauthenticatedSockets.add(socket);
    socket.once("message", releaseSocket);
    socket.once("close", releaseSocket);
  }

  // Refusing the newest socket would let silent ones lock every courier out.
  function evictOldestSocket() {
    const [oldestSocket] = unauthenticatedSockets;
    unauthenticatedSockets.delete(oldestSocket);
    oldestSocket.close(TRY_AGAIN_CLOSE_CODE);
  }

  function handleFirstFrame(socket, frame) {
    if (frame?.type !== "auth" || typeof frame.token !== "string") {
      return socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
    socket.on("message", (data) => {
      if (parseFrame(data)?.type === "ping") sendFrame(socket, { type: "pong" });
    });
    monitorLiveness(socket);
    subscriptions
      .subscribeSocket(socket, frame.token)
      .catch((error) => closeWithError(server.log, socket, error));
  }

  server.get("/events", { websocket: true }, (socket) => {
    if (unauthenticatedSockets.size >= MAX_UNAUTHENTICATED_SOCKETS) evictOldestSocket();
    limitUnauthenticatedTime(socket);
    socket.once("message", (data) => handleFirstFrame(socket, parseFrame(data)));
  });
}

import websocket from "@fastify/websocket";
import { SECOND_MS, UNAUTHORIZED_CLOSE_CODE } from "@kolikry/domain";
import { closeWithError, monitorLiveness, parseFrame, sendFrame } from "./socket.js";
import { createSubscriptions } from "./subscriptions.js";
import { createUnauthenticatedSocketTracker } from "./unauthenticatedSockets.js";

const MAX_FRAME_BYTES = 1024;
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
  const trackSocket = createUnauthenticatedSocketTracker();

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
    trackSocket(socket);
    socket.once("message", (data) => handleFirstFrame(socket, parseFrame(data)));
  });
}

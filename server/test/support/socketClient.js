import { once } from "node:events";
import WebSocket from "ws";
import { waitUntil } from "./waitUntil.js";

/** Opens `/events` without authenticating. `frames` holds the received frames not yet consumed. */
export async function openSocket(baseUrl) {
  const socket = new WebSocket(`${baseUrl}/events`);
  const frames = [];
  let closeCode = null;
  socket.on("message", (data) => frames.push(JSON.parse(data)));
  socket.on("close", (code) => (closeCode = code));
  await once(socket, "open");

  return {
    frames,
    sendText: (text) => socket.send(text),
    sendFrame: (frame) => socket.send(JSON.stringify(frame)),
    /** Consumes the oldest frame of `type` and resolves to its `data`. */
    async waitForEvent(type) {
      const frame = await waitUntil(() => frames.find((candidate) => candidate.type === type));
      frames.splice(frames.indexOf(frame), 1);
      return frame.data;
    },
    waitForCloseCode: () => waitUntil(() => closeCode),
    close: () => socket.close(),
  };
}

/** Opens `/events` as the courier who owns `token`, and waits until the server is ready. */
export async function subscribeToEvents(baseUrl, token) {
  const socket = await openSocket(baseUrl);
  socket.sendFrame({ type: "auth", token });
  await socket.waitForEvent("ready");
  return socket;
}

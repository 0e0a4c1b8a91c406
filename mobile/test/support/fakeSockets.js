import { UNAUTHORIZED_CLOSE_CODE } from "@kolikry/domain";

const ABNORMAL_CLOSE_CODE = 1006;

/** Creates the fake server's `/events` endpoint, and the WebSocket class that connects to it. */
export function createFakeSockets(state) {
  const openSockets = new Set();

  const sockets = {
    isAccepting: true,
    attemptCount: 0,
    sendFrame: (frame) => openSockets.forEach((socket) => socket.receiveFrame(frame)),
    closeConnections: (code) => openSockets.forEach((socket) => socket.receiveClose(code)),
    /** Drops the connections without a close frame, as a carrier's NAT does. */
    dropConnections: () => openSockets.clear(),
  };

  class FakeWebSocket {
    constructor() {
      sockets.attemptCount += 1;
      Promise.resolve().then(() => (sockets.isAccepting ? this.onopen?.() : this.receiveClose()));
    }

    async send(text) {
      // A real socket never replies before `send` has returned.
      await Promise.resolve();
      const { type, token } = JSON.parse(text);
      if (type === "ping") {
        if (openSockets.has(this)) this.receiveFrame({ type: "pong" });
      } else if (token === state.token) {
        openSockets.add(this);
        this.receiveFrame({ type: "ready" });
      } else {
        this.receiveClose(UNAUTHORIZED_CLOSE_CODE);
      }
    }

    close() {
      openSockets.delete(this);
    }

    receiveFrame(frame) {
      this.onmessage?.({ data: JSON.stringify(frame) });
    }

    receiveClose(code = ABNORMAL_CLOSE_CODE) {
      this.close();
      this.onclose?.({ code });
    }
  }

  return { sockets, FakeWebSocket };
}

// Separate from events.test.js, whose running server needs real timers.
import assert from "node:assert/strict";
import { EventEmitter } from "node:events";
import { afterEach, beforeEach, describe, it } from "node:test";
import { SECOND_MS } from "@kolikry/domain";
import FakeTimers from "@sinonjs/fake-timers";
import { createUnauthenticatedSocketTracker } from "../src/events/unauthenticatedSockets.js";

let timers;
let trackSocket;

beforeEach(() => {
  timers = FakeTimers.install({ toFake: ["setTimeout", "clearTimeout"] });
  trackSocket = createUnauthenticatedSocketTracker();
});
afterEach(() => timers.uninstall());

function createTrackedSocket() {
  const socket = new EventEmitter();
  socket.closeCode = null;
  socket.close = (code) => (socket.closeCode = code);
  trackSocket(socket);
  return socket;
}

describe("the timeout of the first frame", () => {
  it("closes a silent socket with 4408 after 10 s", () => {
    const socket = createTrackedSocket();

    timers.tick(10 * SECOND_MS);

    assert.equal(socket.closeCode, 4408);
  });

  it("is cancelled by a frame", () => {
    const socket = createTrackedSocket();

    socket.emit("message");
    timers.tick(10 * SECOND_MS);

    assert.equal(socket.closeCode, null);
  });
});

describe("the limit of 2000 sockets without a first frame", () => {
  it("closes only the oldest, with 1013, when another opens", () => {
    const [oldestSocket, ...otherSockets] = Array.from({ length: 2001 }, createTrackedSocket);

    assert.equal(oldestSocket.closeCode, 1013);
    assert.equal(otherSockets.filter(({ closeCode }) => closeCode !== null).length, 0);
  });
});

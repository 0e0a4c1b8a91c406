import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

/**
 * Forwards a loopback port to `target` (options of `net.connect`). To a client, `stop` looks like a
 * crash of the target: open connections are cut and new ones are refused until `start`.
 */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const server = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const upstream = net.connect({ ...target, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  async function listenOnPort(port) {
    await once(server.listen(port, "127.0.0.1"), "listening");
    return server.address().port;
  }

  async function stop() {
    const closing = once(server.close(), "close");
    sockets.forEach((socket) => socket.destroy());
    await closing;
  }

  const port = await listenOnPort(0);
  return { port, stop, start: () => listenOnPort(port) };
}

import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { buffer } from "node:stream/consumers";
import { SECOND_MS } from "@kolikry/domain";
import { waitForDuration } from "./virtualTime.js";

export const FAULT_TYPES = ["cut", "drop", "delay"];
export const FAULT_TARGETS = ["request", "response", "socket"];

// Twice the app's timeout, so that some requests reach the server after they time out.
const MAX_DELAY_MS = 20 * SECOND_MS;

function formatRequestHead({ method, url, headers }) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${method} ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`;
}

/**
 * Starts a loopback proxy to `serverUrl`. With probability `proxy.faultRate`, each request,
 * response and WebSocket chunk is cut (connection reset), dropped (no response) or delayed.
 */
export async function startFaultProxy({ serverUrl, random, onFault }) {
  const { hostname, port } = new URL(serverUrl);
  const agent = new http.Agent({ keepAlive: true });
  const clientSockets = new Set();
  const proxy = { faultRate: 0 };

  /** Resolves to "cut" or "drop" if the data must not pass, and otherwise to null. */
  async function injectFault(target) {
    if (random.pickFraction() >= proxy.faultRate) return null;
    const type = random.pickItem(FAULT_TYPES);
    onFault(`${target} ${type}`);
    if (type !== "delay") return type;
    await waitForDuration(random.pickInteger(0, MAX_DELAY_MS));
    return null;
  }

  async function forwardRequest(request, response) {
    const requestBody = await buffer(request);
    const requestFault = await injectFault("request");
    if (requestFault === "cut") response.destroy();
    if (requestFault) return;

    const { method, url: path, headers } = request;
    const upstream = http.request({ hostname, port, method, path, headers, agent });
    const [upstreamResponse] = await once(upstream.end(requestBody), "response");
    const body = await buffer(upstreamResponse);

    const responseFault = await injectFault("response");
    if (responseFault === "drop") return;
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    if (responseFault) response.write(body.subarray(0, body.length / 2), () => response.destroy());
    else response.end(body);
  }

  async function forwardChunks(source, destination) {
    let isDropping = false;
    for await (const chunk of source) {
      const fault = isDropping ? "drop" : await injectFault("socket");
      if (fault === "cut") break;
      isDropping = fault === "drop";
      if (!isDropping) destination.write(chunk);
    }
  }

  async function forwardSocket(request, clientSocket) {
    const serverSocket = net.connect(port, hostname);
    serverSocket.write(formatRequestHead(request));
    const directions = [
      forwardChunks(clientSocket, serverSocket),
      forwardChunks(serverSocket, clientSocket),
    ];
    // A connection error closes both sockets, as the end of either stream does.
    await Promise.race(directions).catch(() => {});
    clientSocket.destroy();
    serverSocket.destroy();
  }

  const server = http.createServer((request, response) => {
    forwardRequest(request, response).catch(() => response.destroy());
  });
  server.on("upgrade", forwardSocket);
  server.on("connection", (socket) => clientSockets.add(socket));
  await once(server.listen(0, hostname), "listening");

  proxy.url = `http://${hostname}:${server.address().port}`;
  proxy.close = () => {
    server.close();
    clientSockets.forEach((socket) => socket.destroy());
    agent.destroy();
  };
  return proxy;
}

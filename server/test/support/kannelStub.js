import { once } from "node:events";
import { createServer } from "node:http";

function acceptMessage(response) {
  response.writeHead(202).end("0: Accepted for delivery");
}

/**
 * Starts a loopback stand-in for Kannel's sendsms interface, which answers with `sendResponse`.
 * `messages` holds the path and the query parameters of each request, newest first.
 */
export async function startKannelStub({ port = 0, sendResponse = acceptMessage } = {}) {
  const messages = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://127.0.0.1");
    messages.unshift({ path: pathname, ...Object.fromEntries(searchParams) });
    sendResponse(response);
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  async function close() {
    server.closeAllConnections();
    await once(server.close(), "close");
  }

  return { url: `http://127.0.0.1:${server.address().port}`, messages, close };
}

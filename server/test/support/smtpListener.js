import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * Starts an SMTP server on loopback, with any other `serverOptions` of smtp-server.
 * `messages` holds `{from, to, subject, text}`, newest first.
 */
export async function startSmtpListener({ port: requestedPort = 0, ...serverOptions } = {}) {
  const messages = [];

  async function storeMessage(stream) {
    const { from, to, subject, text } = await simpleParser(stream);
    messages.unshift({ from: from.value[0].address, to: to.text, subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) => storeMessage(stream).then(() => callback(), callback),
    ...serverOptions,
  });
  // A client that is killed in mid-session resets its connection, which would crash this process.
  smtpServer.on("error", () => {});
  const tcpServer = smtpServer.listen(requestedPort, "127.0.0.1");
  await once(tcpServer, "listening");

  const { port } = tcpServer.address();
  const close = () => new Promise((resolve) => smtpServer.close(resolve));
  return { url: `smtp://127.0.0.1:${port}`, port, messages, close };
}

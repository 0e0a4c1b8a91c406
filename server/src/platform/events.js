import { SECOND_MS } from "@kolikry/domain";
import sql from "sql-template-tag";
import { startLoop } from "./loop.js";

const CHANNEL = "courier_events";
const CONNECTION_CHECK_INTERVAL_MS = SECOND_MS;
const CONNECTION_CHECK_TIMEOUT_MS = 10 * SECOND_MS;

/** Sends `events` ({type, courierId, deliveryId?}) to every process when `transaction` commits. */
export async function publishEvents(transaction, events) {
  const payloads = events.map((event) => JSON.stringify(event));
  await transaction.executeStatement(sql`
    SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`);
}

export function publishEvent(transaction, event) {
  return publishEvents(transaction, [event]);
}

/**
 * Calls `onEvent(event)` for each published event, and reconnects as needed. `onDisconnect()` signals
 * that events are being missed, which lasts until `isListening()` is true again.
 */
export async function listenForEvents({ database, logger }, { onEvent, onDisconnect }) {
  let activeConnection = null;

  function discardConnection(connection, error) {
    connection.end();
    if (connection !== activeConnection) return;
    activeConnection = null;
    logger.warn({ err: error }, "LISTEN connection lost");
    onDisconnect();
  }

  async function openConnection() {
    const connection = database.createConnection({ query_timeout: CONNECTION_CHECK_TIMEOUT_MS });
    connection.on("error", (error) => discardConnection(connection, error));
    connection.on("notification", ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await connection.connect();
      await connection.query(`LISTEN ${CHANNEL}`);
      activeConnection = connection;
    } catch (error) {
      discardConnection(connection, error);
      throw error;
    }
  }

  async function checkConnection() {
    const connection = activeConnection;
    if (!connection) return openConnection();
    await connection.query("SELECT 1").catch((error) => discardConnection(connection, error));
  }

  await openConnection();
  const stopLoop = startLoop(checkConnection, { intervalMs: CONNECTION_CHECK_INTERVAL_MS, logger });
  return {
    isListening: () => activeConnection !== null,
    async close() {
      await stopLoop();
      await activeConnection?.end();
    },
  };
}

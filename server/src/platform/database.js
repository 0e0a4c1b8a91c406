import { hash } from "node:crypto";
import { SECOND_MS } from "@kolikry/domain";
import memoize from "memoize";
import pg from "pg";
import { ApiError } from "./errors.js";

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const LOCK_TIMEOUT_MS = 5 * SECOND_MS;
const IDLE_TRANSACTION_TIMEOUT_MS = 15 * SECOND_MS;
const TCP_KEEPALIVE_DELAY_MS = 10 * SECOND_MS;

// Connection failure, exhausted resources, shutdown, lock timeout, idle-transaction timeout, and a
// prepared statement whose columns a migration has changed. Each one discards its connection.
const TRANSIENT_SQLSTATE = /^(08|53|57|55P03|25P03|0A000)/;
const UNIQUE_VIOLATION_SQLSTATE = "23505";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export function isUniqueViolation(error) {
  return error.code === UNIQUE_VIOLATION_SQLSTATE;
}

function rethrowDatabaseError(error) {
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE.test(error.code)) throw error;
  throw new ApiError("service_unavailable", "The database is unavailable", { cause: error });
}

const toCamelCase = memoize((columnName) =>
  columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
);

// Every statement is prepared, because planning one takes several times as long as running it.
const getStatementName = memoize((text) => hash("sha1", text));

/** Wraps a pool or a connection. A `statement` is an sql`` template. */
function createClient(queryable) {
  function runStatement({ text, values }) {
    const query = { name: getStatementName(text), text, values, rowMode: "array" };
    return queryable.query(query).catch(rethrowDatabaseError);
  }

  /** Returns the rows as objects with camelCase keys. */
  async function queryRows(statement) {
    const { fields, rows } = await runStatement(statement);
    const keys = fields.map((field) => toCamelCase(field.name));
    return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])));
  }

  /** Returns the first row, or null. */
  async function queryRow(statement) {
    const [row = null] = await queryRows(statement);
    return row;
  }

  /** Returns the number of affected rows. */
  async function executeStatement(statement) {
    const { rowCount } = await runStatement(statement);
    return rowCount;
  }

  return { queryRows, queryRow, executeStatement };
}

// pg emits "error" on a cut connection, which crashes the process when nothing listens. The pool
// discards that connection, and the caller of its current or next query gets the error.
function ignoreConnectionError() {}

export function createDatabase({ databaseUrl, databasePoolSize }) {
  const connectionOptions = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEPALIVE_DELAY_MS,
    options: "-c timezone=UTC -c jit=off",
    types,
  };
  // Idle connections stay open, and so keep their prepared statements.
  const pool = new pg.Pool({ ...connectionOptions, max: databasePoolSize, idleTimeoutMillis: 0 });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (connection) => connection.on("error", ignoreConnectionError));

  /**
   * Runs `callback(transaction)` in one transaction and returns its result after the commit.
   * `transaction.onCommit(listener)` defers work that must see the committed rows.
   */
  async function runTransaction(callback, beginStatement = "BEGIN") {
    const connection = await pool.connect().catch(rethrowDatabaseError);
    const commitListeners = [];
    const onCommit = (listener) => commitListeners.push(listener);
    let shouldDiscardConnection = false;
    try {
      await connection.query(beginStatement).catch(rethrowDatabaseError);
      const result = await callback({ ...createClient(connection), onCommit });
      await connection.query("COMMIT").catch(rethrowDatabaseError);
      commitListeners.forEach((listener) => listener());
      return result;
    } catch (error) {
      shouldDiscardConnection = error.code === "service_unavailable";
      await connection.query("ROLLBACK").catch(ignoreConnectionError);
      throw error;
    } finally {
      connection.release(shouldDiscardConnection);
    }
  }

  /** Runs `callback(snapshot)`, whose queries all see the same committed state. */
  function readSnapshot(callback) {
    return runTransaction(callback, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY");
  }

  return {
    ...createClient(pool),
    runTransaction,
    readSnapshot,
    pool,
    createConnection: (options) => new pg.Client({ ...connectionOptions, ...options }),
    close: () => pool.end(),
  };
}

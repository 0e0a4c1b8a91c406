import { isUtf8 } from "node:buffer";
import { MINUTE_MS } from "@kolikry/domain";
import Fastify, { LogController } from "fastify";
import { ApiError, createValidationError } from "./errors.js";
import { compileValidator, formatSchemaErrors } from "./validation.js";

const MAX_JSON_BODY_BYTES = 16 * 1024;
// Long enough for the largest document on a 2G link.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

// An allowlist: pg's `detail` and the properties of HTTP and SMTP errors hold personal data.
function serializeError(error) {
  const { name, code, message, stack, cause } = error;
  return { type: name, code, message, stack, cause: cause && serializeError(cause) };
}

// The route pattern replaces the URL, whose query string can hold a phone number.
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError("payload_too_large", `body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return createValidationError({}, error.message);
  }
  return new ApiError("internal_error", "The server failed unexpectedly", { cause: error });
}

function sendError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, "request failed");
  if (details.retryAfterSeconds) reply.header("Retry-After", details.retryAfterSeconds);
  reply.code(statusCode).send({ code, message, ...details });
}

/** Accepts JSON in UTF-8, and an empty body of any type: clients send a Content-Type regardless. */
function registerBodyParsers(server) {
  const parseJson = server.getDefaultJsonParser("error", "error");
  server.removeAllContentTypeParsers();
  server.addContentTypeParser("application/json", { parseAs: "buffer" }, (request, body, done) => {
    if (body.length === 0) return done(null);
    // Decoding would silently replace the accented letters of a Latin-1 name or address.
    if (!isUtf8(body)) return done(createValidationError({}, "body must be encoded in UTF-8"));
    parseJson(request, body.toString(), done);
  });
  server.addContentTypeParser("*", { parseAs: "buffer" }, async (request, body) => {
    if (body.length > 0) throw createValidationError({}, "Content-Type must be application/json");
  });
}

/** Logs each response, except on routes that set `config.isPolled`. */
function logResponse(request, reply, done) {
  if (request.routeOptions.config.isPolled) return done();
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ req: request, statusCode: reply.statusCode, durationMs }, "request completed");
  done();
}

/** Returns a Fastify instance with this API's validation, error format and logging. */
export function createHttpServer({ logLevel, trustedProxies }) {
  const server = Fastify({
    logger: {
      level: logLevel,
      serializers: { err: serializeError, req: serializeRequest },
      redact: ["path"], // The key under which @fastify/websocket logs a URL.
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    schemaErrorFormatter: formatSchemaErrors,
    frameworkErrors: sendError,
  });
  registerBodyParsers(server);
  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(async (request) => {
    throw new ApiError("not_found", `No ${request.method} route matches the path`);
  });
  server.addHook("onResponse", logResponse);
  return server;
}

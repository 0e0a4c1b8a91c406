import { LOCALES } from "@kolikry/domain";
import {
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  PHONE_INPUT_SCHEMA,
} from "../platform/schemas.js";
import { getBearerToken } from "../platform/tokens.js";
import { requestCode, signOut, verifyCode } from "./service.js";
import { authenticateCourier } from "./sessions.js";

const MAX_CODE_INPUT_LENGTH = 20;

const CODE_REQUEST_SCHEMA = createObjectSchema(
  { phone: PHONE_INPUT_SCHEMA },
  { locale: createEnumSchema(LOCALES) },
);
const VERIFICATION_SCHEMA = createObjectSchema({
  phone: PHONE_INPUT_SCHEMA,
  code: createTextSchema(MAX_CODE_INPUT_LENGTH),
});

export function registerSignInRoutes(server, dependencies) {
  server.post("/auth/code", { schema: { body: CODE_REQUEST_SCHEMA } }, (request) =>
    requestCode(dependencies, { ...request.body, ip: request.ip }),
  );

  server.post("/auth/verify", { schema: { body: VERIFICATION_SCHEMA } }, (request) =>
    verifyCode(dependencies, request.body),
  );
}

/** Requires a courier's token on every route of `server`, and sets `request.courierId`. */
export function requireCourierSession(server, dependencies) {
  server.decorateRequest("courierId", null);
  server.addHook("onRequest", async (request, reply) => {
    // A phone's HTTP cache would keep the profile and customers' numbers on disk after sign-out.
    reply.header("Cache-Control", "no-store");
    request.courierId = await authenticateCourier(dependencies, getBearerToken(request));
  });
}

export function registerSignOutRoute(server, dependencies) {
  server.delete("/auth/session", async (request, reply) => {
    await signOut(dependencies, request.courierId);
    return reply.code(204).send();
  });
}

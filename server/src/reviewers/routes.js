import {
  LOCALES,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  REVIEWER_ROLES,
} from "@kolikry/domain";
import {
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  createTextSchema,
  ID_PARAMS_SCHEMA,
} from "../platform/schemas.js";
import {
  clearSessionCookie,
  createAdministratorOptions,
  getSessionToken,
  setSessionCookie,
} from "./access.js";
import {
  getPasswordTokenOwner,
  requestPasswordReset,
  setPassword,
  signIn,
  signOut,
} from "./service.js";
import { authenticateReviewer } from "./sessions.js";
import {
  changeRole,
  disableReviewer,
  enableReviewer,
  getTeam,
  inviteReviewer,
  resendInvitation,
} from "./team.js";

const MAX_TOKEN_LENGTH = 100;

const EMAIL_SCHEMA = createTextSchema(MAX_EMAIL_LENGTH);
const PASSWORD_SCHEMA = createTextSchema(MAX_PASSWORD_LENGTH);
const TOKEN_SCHEMA = createTextSchema(MAX_TOKEN_LENGTH);
const ROLE_SCHEMA = createEnumSchema(REVIEWER_ROLES);
const MAIL_PROPERTIES = { locale: createEnumSchema(LOCALES) };

const SIGN_IN_SCHEMA = createObjectSchema({ email: EMAIL_SCHEMA, password: PASSWORD_SCHEMA });
const RESET_REQUEST_SCHEMA = createObjectSchema({ email: EMAIL_SCHEMA }, MAIL_PROPERTIES);
const TOKEN_CHECK_SCHEMA = createObjectSchema({ token: TOKEN_SCHEMA });
const NEW_PASSWORD_SCHEMA = createObjectSchema({
  token: TOKEN_SCHEMA,
  password: { ...PASSWORD_SCHEMA, minLength: MIN_PASSWORD_LENGTH },
});
const INVITATION_SCHEMA = createObjectSchema(
  { email: EMAIL_SCHEMA, fullName: createTextSchema(MAX_NAME_LENGTH), role: ROLE_SCHEMA },
  MAIL_PROPERTIES,
);
const RESEND_SCHEMA = createObjectSchema({}, MAIL_PROPERTIES);
const ROLE_CHANGE_SCHEMA = createObjectSchema({ role: ROLE_SCHEMA });

/** Registers the routes that need no session. */
export function registerReviewerSignInRoutes(server, dependencies) {
  function respondWithSession(reply, sessionToken) {
    setSessionCookie(reply, sessionToken);
    return authenticateReviewer(dependencies, sessionToken);
  }

  server.post("/admin/session", { schema: { body: SIGN_IN_SCHEMA } }, async ({ body, ip }, reply) =>
    respondWithSession(reply, await signIn(dependencies, { ...body, ip })),
  );

  server.post(
    "/admin/password",
    { schema: { body: NEW_PASSWORD_SCHEMA } },
    async ({ body, ip }, reply) =>
      respondWithSession(reply, await setPassword(dependencies, { ...body, ip })),
  );

  server.post("/admin/password/check-token", { schema: { body: TOKEN_CHECK_SCHEMA } }, ({ body }) =>
    getPasswordTokenOwner(dependencies, body.token),
  );

  server.post(
    "/admin/password/reset",
    { schema: { body: RESET_REQUEST_SCHEMA } },
    async ({ body, ip }, reply) => {
      await requestPasswordReset(dependencies, { ...body, ip });
      return reply.code(204).send();
    },
  );
}

export function registerReviewerSessionRoutes(server, dependencies) {
  server.get("/admin/session", async (request) => request.reviewer);

  server.delete("/admin/session", async (request, reply) => {
    await signOut(dependencies, request.reviewer.id, getSessionToken(request));
    clearSessionCookie(reply);
    return reply.code(204).send();
  });
}

export function registerTeamRoutes(server, dependencies) {
  const accountOptions = createAdministratorOptions({ params: ID_PARAMS_SCHEMA });

  server.get(
    "/admin/reviewers",
    createAdministratorOptions({ querystring: createPageQuerySchema() }),
    ({ query }) => getTeam(dependencies, query),
  );

  server.post(
    "/admin/reviewers",
    createAdministratorOptions({ body: INVITATION_SCHEMA }),
    ({ reviewer, body }) => inviteReviewer(dependencies, reviewer.id, body),
  );

  server.post(
    "/admin/reviewers/:id/invitation",
    createAdministratorOptions({ params: ID_PARAMS_SCHEMA, body: RESEND_SCHEMA }),
    ({ reviewer, params, body }) => resendInvitation(dependencies, reviewer.id, params.id, body),
  );

  server.put(
    "/admin/reviewers/:id/role",
    createAdministratorOptions({ params: ID_PARAMS_SCHEMA, body: ROLE_CHANGE_SCHEMA }),
    ({ reviewer, params, body }) => changeRole(dependencies, reviewer.id, params.id, body.role),
  );

  server.post("/admin/reviewers/:id/disable", accountOptions, ({ reviewer, params }) =>
    disableReviewer(dependencies, reviewer.id, params.id),
  );

  server.post("/admin/reviewers/:id/enable", accountOptions, ({ reviewer, params }) =>
    enableReviewer(dependencies, reviewer.id, params.id),
  );
}

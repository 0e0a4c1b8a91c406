import { COURIER_STATUSES, MAX_NAME_LENGTH } from "@kolikry/domain";
import { enableUploads, readUpload, sendDocumentImage } from "../documents/transfer.js";
import { REASON_SCHEMA } from "../platform/freeText.js";
import {
  createEnumSchema,
  createObjectSchema,
  createPageQuerySchema,
  createTextSchema,
  ID_ROUTE_SCHEMA,
  PHONE_INPUT_SCHEMA,
} from "../platform/schemas.js";
import { createAdministratorOptions } from "../reviewers/access.js";
import { getTransactions } from "../wallet/service.js";
import {
  changeCourierPhone,
  reinstateCourier,
  suspendCourier,
  updateLicenceAndVehicle,
} from "./actions.js";
import { renewDocument, viewDocument } from "./documents.js";
import { getCourierProfile, getCouriers } from "./service.js";

const TEXT_SCHEMA = createTextSchema(MAX_NAME_LENGTH);
const LIST_SCHEMA = {
  querystring: createPageQuerySchema({
    search: TEXT_SCHEMA,
    status: createEnumSchema(COURIER_STATUSES),
    isOnline: { type: "boolean", const: true },
  }),
};
const LEDGER_SCHEMA = { ...ID_ROUTE_SCHEMA, querystring: createPageQuerySchema() };
const SUSPENSION_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  body: createObjectSchema({ reason: REASON_SCHEMA }),
};
const PHONE_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  body: createObjectSchema({ phone: PHONE_INPUT_SCHEMA }),
};
const UPDATE_SCHEMA = {
  ...ID_ROUTE_SCHEMA,
  body: createObjectSchema(
    {},
    {
      vehicleType: TEXT_SCHEMA,
      plate: TEXT_SCHEMA,
      licenceNumber: TEXT_SCHEMA,
      licenceExpiry: TEXT_SCHEMA,
    },
  ),
};

export function registerCourierAdminRoutes(server, dependencies) {
  enableUploads(server);

  server.get("/admin/couriers", { schema: LIST_SCHEMA }, ({ query }) =>
    getCouriers(dependencies, query),
  );

  server.get("/admin/couriers/:id", { schema: ID_ROUTE_SCHEMA }, ({ params }) =>
    getCourierProfile(dependencies, params.id),
  );

  server.get("/admin/couriers/:id/transactions", { schema: LEDGER_SCHEMA }, ({ params, query }) =>
    getTransactions(dependencies, params.id, query),
  );

  server.put("/admin/couriers/:id", { schema: UPDATE_SCHEMA }, ({ reviewer, params, body }) =>
    updateLicenceAndVehicle(dependencies, reviewer.id, params.id, body),
  );

  server.post(
    "/admin/couriers/:id/suspend",
    { schema: SUSPENSION_SCHEMA },
    ({ reviewer, params, body }) => suspendCourier(dependencies, reviewer.id, params.id, body),
  );

  server.post(
    "/admin/couriers/:id/reinstate",
    { schema: ID_ROUTE_SCHEMA },
    ({ reviewer, params }) => reinstateCourier(dependencies, reviewer.id, params.id),
  );

  server.put(
    "/admin/couriers/:id/phone",
    createAdministratorOptions(PHONE_SCHEMA),
    ({ reviewer, params, body }) => changeCourierPhone(dependencies, reviewer.id, params.id, body),
  );

  server.post("/admin/couriers/:id/documents", { schema: ID_ROUTE_SCHEMA }, async (request) =>
    renewDocument(dependencies, request.reviewer.id, request.params.id, await readUpload(request)),
  );

  server.get("/admin/documents/:id/file", { schema: ID_ROUTE_SCHEMA }, async (request, reply) => {
    const jpeg = await viewDocument(dependencies, request.reviewer.id, request.params.id);
    return sendDocumentImage(reply, jpeg);
  });
}

import { APPLICATION_FIELDS, LOCALES } from "@kolikry/domain";
import {
  allowNull,
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
} from "../platform/schemas.js";
import { deleteAccount } from "./deletion.js";
import { getCourier, saveProfile, submitApplication } from "./service.js";

// The rules of each field are in parseApplicationFields, which the app's form also uses.
const MAX_FIELD_INPUT_LENGTH = 500;
const FIELD_SCHEMA = allowNull(createTextSchema(MAX_FIELD_INPUT_LENGTH));

const PROFILE_SCHEMA = createObjectSchema(
  {},
  {
    ...Object.fromEntries(APPLICATION_FIELDS.map((field) => [field, FIELD_SCHEMA])),
    locale: createEnumSchema(LOCALES),
  },
);

export function registerCourierRoutes(server, dependencies) {
  server.get("/courier", (request) => getCourier(dependencies, request.courierId));

  server.put("/courier", { schema: { body: PROFILE_SCHEMA } }, (request) =>
    saveProfile(dependencies, request.courierId, request.body),
  );

  server.post("/courier/submit", (request) => submitApplication(dependencies, request.courierId));

  server.delete("/courier", async (request, reply) => {
    await deleteAccount(dependencies, request.courierId);
    return reply.code(204).send();
  });
}

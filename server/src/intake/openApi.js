import swagger from "@fastify/swagger";
import { SHARED_SCHEMAS } from "./responseSchemas.js";

/** Serves the OpenAPI document of the routes that are registered afterwards on `server`. */
export async function serveOpenApiDocument(server, { config }) {
  await server.register(swagger, {
    openapi: {
      info: {
        title: "Kolikry merchant API",
        version: "1.0.0",
        description:
          "Post deliveries and follow them. From acceptance on, and on cancellation, each change " +
          "of state is posted to your webhook as a WebhookEvent, signed as Standard Webhooks specifies.",
      },
      servers: [{ url: new URL(config.publicUrl).origin }],
      components: { securitySchemes: { apiKey: { type: "http", scheme: "bearer" } } },
      security: [{ apiKey: [] }],
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
  });
  SHARED_SCHEMAS.forEach((schema) => server.addSchema(schema));
  server.get("/merchant/openapi.json", { schema: { hide: true } }, async () => server.swagger());
}

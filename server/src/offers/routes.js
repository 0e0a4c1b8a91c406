import { ID_PARAMS_SCHEMA } from "../platform/schemas.js";
import { acceptOffer, declineOffer, getCurrentOffer } from "./service.js";

export function registerOfferRoutes(server, dependencies) {
  const options = { schema: { params: ID_PARAMS_SCHEMA } };

  server.get("/offers/current", async (request) => ({
    offer: await getCurrentOffer(dependencies, request.courierId),
  }));

  server.post("/offers/:id/accept", options, (request) =>
    acceptOffer(dependencies, request.courierId, request.params.id),
  );

  server.post("/offers/:id/decline", options, async (request, reply) => {
    await declineOffer(dependencies, request.courierId, request.params.id);
    return reply.code(204).send();
  });
}

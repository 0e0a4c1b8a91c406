import { ID_PARAMS_SCHEMA } from "../platform/schemas.js";
import { getDocumentImage, saveDocument } from "./service.js";
import { enableUploads, readUpload, sendDocumentImage } from "./transfer.js";

export function registerDocumentRoutes(server, dependencies) {
  enableUploads(server);

  server.post("/documents", async (request) =>
    saveDocument(dependencies, request.courierId, await readUpload(request)),
  );

  server.get(
    "/documents/:id/file",
    { schema: { params: ID_PARAMS_SCHEMA } },
    async (request, reply) => {
      const jpeg = await getDocumentImage(dependencies, request.courierId, request.params.id);
      return sendDocumentImage(reply, jpeg);
    },
  );
}

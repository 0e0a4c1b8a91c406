import { createPageQuerySchema } from "../platform/schemas.js";
import { getTransactions, getWallet } from "./service.js";

export function registerWalletRoutes(server, dependencies) {
  server.get("/wallet", (request) => getWallet(dependencies, request.courierId));

  server.get(
    "/wallet/transactions",
    { schema: { querystring: createPageQuerySchema() } },
    (request) => getTransactions(dependencies, request.courierId, request.query),
  );
}

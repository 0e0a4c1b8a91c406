import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";
import { readJson, writeJson } from "./persistedStore.js";

const STORAGE_KEY = "queries";

// Events and reconnects refresh the data, so it never goes stale by age. The default network mode
// would hold a mutation while offline and send it later, without the courier's knowledge.
const DEFAULT_OPTIONS = {
  queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: Infinity },
  mutations: { networkMode: "always", gcTime: Infinity },
};

// The default keeps only successful queries, so one failed refetch would erase the stored data.
const DEHYDRATE_OPTIONS = {
  shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
};

/** Creates the cache of server state. Queries with `meta.isPersisted` survive a restart. */
export function createQueryCache({ device: { storage } }) {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  const persister = {
    persistClient: (client) => writeJson(storage, STORAGE_KEY, client),
    restoreClient: () => readJson(storage, STORAGE_KEY),
    removeClient: () => storage.removeItem(STORAGE_KEY),
  };

  async function restoreCache() {
    await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
    persistQueryClientSubscribe({ queryClient, persister, dehydrateOptions: DEHYDRATE_OPTIONS });
  }

  return { queryClient, restoreCache };
}

const ROOT_KEY = "records";

function createListQuery(key, fetchPage) {
  return {
    queryKey: [ROOT_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Defines the queries for past deliveries, transactions and withdrawals. None is persisted. */
export function createRecords({ api, queryClient }) {
  const queryKey = [ROOT_KEY];

  return {
    getHistoryQuery: ({ from, to }) =>
      createListQuery(["history", { from, to }], (cursor) =>
        api.listDeliveries({ from, to, cursor }),
      ),
    getTransactionsQuery: () =>
      createListQuery(["transactions"], (cursor) => api.listTransactions({ cursor })),
    getDeliveryQuery: (deliveryId) => ({
      queryKey: [ROOT_KEY, "delivery", deliveryId],
      queryFn: () => api.getDelivery(deliveryId),
    }),
    getWithdrawalQuery: (withdrawalId) => ({
      queryKey: [ROOT_KEY, "withdrawal", withdrawalId],
      queryFn: () => api.getWithdrawal(withdrawalId),
    }),
    invalidateQueries: () => queryClient.invalidateQueries({ queryKey }),
    refetchFailedQueries: () =>
      queryClient.invalidateQueries({ queryKey, predicate: ({ state }) => state.error !== null }),
  };
}

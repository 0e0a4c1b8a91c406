import { createRetryingTask } from "./retry.js";

/** Creates a persisted query that both server events and HTTP responses keep up to date. */
export function createLiveQuery(queryClient, name, fetchData) {
  const queryKey = [name];
  const queryOptions = { queryKey, queryFn: () => fetchData(), meta: { isPersisted: true } };

  const refreshTask = createRetryingTask(async () => {
    await queryClient.prefetchQuery({ ...queryOptions, staleTime: 0 });
    const error = queryClient.getQueryState(queryKey)?.error;
    if (error) throw error;
  });

  function getData() {
    return queryClient.getQueryData(queryKey);
  }

  function setData(data) {
    // A response in flight may be older or newer than `data`, so its request is repeated.
    if (queryClient.isFetching({ queryKey })) {
      queryClient.cancelQueries({ queryKey }).then(refreshTask.runTask);
    }
    queryClient.setQueryData(queryKey, data);
  }

  /** Calls `listener(data, previousData)` when the content changes. Either may be undefined. */
  function subscribe(listener) {
    let data = getData();
    return queryClient.getQueryCache().subscribe(() => {
      const previousData = data;
      data = getData();
      if (data !== previousData) listener(data, previousData);
    });
  }

  queryClient.setQueryDefaults(queryKey, queryOptions);
  return {
    queryOptions,
    getData,
    setData,
    subscribe,
    refreshData: refreshTask.runTask,
    cancelRetry: refreshTask.cancelRetry,
  };
}

import { createLiveQuery } from "./liveQuery.js";

/** Holds the signed-in courier, and makes the requests that change it. */
export function createCourier({ api, queryClient }) {
  const query = createLiveQuery(queryClient, "courier", api.getCourier);

  async function applyChange(request) {
    const courierBefore = query.getData();
    try {
      const courier = await request;
      // If an event arrived meanwhile, only the server knows which of the two is newer.
      if (query.getData() === courierBefore) query.setData(courier);
      else await query.refreshData();
      return courier;
    } catch (error) {
      // A refusal suggests a stale cache, and a lost response may hide an applied change.
      query.refreshData();
      throw error;
    }
  }

  function setDocument(document) {
    const courier = query.getData();
    const otherDocuments = courier.documents.filter(({ kind }) => kind !== document.kind);
    query.setData({ ...courier, documents: [...otherDocuments, document] });
  }

  return {
    ...query,
    setDocument,
    updateFields: (fields) => applyChange(api.updateCourier(fields)),
    submitApplication: () => applyChange(api.submitApplication()),
    setOnline: (presence) => applyChange(api.setOnline(presence)),
  };
}

/** Creates one function per route of docs/courier-api.md. */
export function createApi({ sendRequest, sendAnonymousRequest }) {
  const get = (url, params) => sendRequest("GET", url, { params });
  // Android labels an empty POST body as a form, so a POST always carries a JSON object.
  const post = (url, data = {}, options) => sendRequest("POST", url, { data, ...options });

  function uploadDocument({ kind, filePart, signal, onProgress }) {
    const form = new FormData();
    form.append("kind", kind);
    form.append("file", filePart);
    return post("/documents", form, {
      headers: { "Content-Type": "multipart/form-data" },
      // A slow upload may take minutes; the caller aborts one that has stalled.
      timeout: 0,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
  }

  return {
    requestCode: (data) => sendAnonymousRequest("POST", "/auth/code", { data }),
    verifyCode: (data) => sendAnonymousRequest("POST", "/auth/verify", { data }),
    deleteSession: () => sendRequest("DELETE", "/auth/session"),

    getCourier: () => get("/courier"),
    updateCourier: (data) => sendRequest("PUT", "/courier", { data }),
    deleteCourier: () => sendRequest("DELETE", "/courier"),
    uploadDocument,
    submitApplication: () => post("/courier/submit"),

    setOnline: (data) => post("/courier/online", data),
    sendPosition: (position) => post("/position", position),
    getCurrentOffer: async () => (await get("/offers/current")).offer,
    acceptOffer: (offerId) => post(`/offers/${offerId}/accept`),
    declineOffer: (offerId) => post(`/offers/${offerId}/decline`),

    getActiveDelivery: async () => (await get("/deliveries/active")).delivery,
    getDelivery: (deliveryId) => get(`/deliveries/${deliveryId}`),
    listDeliveries: (params) => get("/deliveries", params),
    sendStep: (deliveryId, data) => post(`/deliveries/${deliveryId}/step`, data),

    getWallet: () => get("/wallet"),
    listTransactions: (params) => get("/wallet/transactions", params),
    getWithdrawal: (withdrawalId) => get(`/withdrawals/${withdrawalId}`),
    listWithdrawals: (params) => get("/withdrawals", params),
    createWithdrawal: (data, idempotencyKey) =>
      post("/withdrawals", data, { headers: { "Idempotency-Key": idempotencyKey } }),
  };
}

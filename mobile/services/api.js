/** Creates one function per route of docs/courier-api.md. */
export function createApi({ sendRequest, sendAnonymousRequest }) {
  const sendGet = (url, params) => sendRequest("GET", url, { params });
  // Android labels an empty POST body as a form, so a POST always carries a JSON object.
  const sendPost = (url, data = {}, options) => sendRequest("POST", url, { data, ...options });

  function uploadDocument({ kind, filePart, signal, onProgress }) {
    const form = new FormData();
    form.append("kind", kind);
    form.append("file", filePart);
    return sendPost("/documents", form, {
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

    getCourier: () => sendGet("/courier"),
    updateCourier: (data) => sendRequest("PUT", "/courier", { data }),
    deleteCourier: () => sendRequest("DELETE", "/courier"),
    uploadDocument,
    submitApplication: () => sendPost("/courier/submit"),

    setOnline: (data) => sendPost("/courier/online", data),
    sendPosition: (position) => sendPost("/position", position),
    getCurrentOffer: async () => (await sendGet("/offers/current")).offer,
    acceptOffer: (offerId) => sendPost(`/offers/${offerId}/accept`),
    declineOffer: (offerId) => sendPost(`/offers/${offerId}/decline`),

    getActiveDelivery: async () => (await sendGet("/deliveries/active")).delivery,
    getDelivery: (deliveryId) => sendGet(`/deliveries/${deliveryId}`),
    listDeliveries: (params) => sendGet("/deliveries", params),
    sendStep: (deliveryId, data) => sendPost(`/deliveries/${deliveryId}/step`, data),

    getWallet: () => sendGet("/wallet"),
    listTransactions: (params) => sendGet("/wallet/transactions", params),
    getWithdrawal: (withdrawalId) => sendGet(`/withdrawals/${withdrawalId}`),
    listWithdrawals: (params) => sendGet("/withdrawals", params),
    createWithdrawal: (data, idempotencyKey) =>
      sendPost("/withdrawals", data, { headers: { "Idempotency-Key": idempotencyKey } }),
  };
}

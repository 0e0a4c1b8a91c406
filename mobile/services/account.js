import { AppError } from "./errors.js";

/** Signs the courier in and out, and deletes the account. */
export function createAccount({ api, session, courier, deliveries, language }) {
  async function verifyCode({ phone, code }) {
    const response = await api.verifyCode({ phone, code });
    courier.setData(response.courier);
    await session.openSession(response.token);
    return response.courier;
  }

  async function closeSession(sendRequest) {
    if (deliveries.hasQueuedSteps()) {
      throw new AppError("delivery_active", "The step queue is not empty.");
    }
    await session.closeSession(sendRequest);
  }

  return {
    requestCode: (phone) => api.requestCode({ phone, locale: language.getLanguage() }),
    verifyCode,
    signOut: () => closeSession(api.deleteSession),
    deleteAccount: () => closeSession(api.deleteCourier),
  };
}

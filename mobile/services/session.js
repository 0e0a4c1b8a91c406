import { createStore } from "zustand/vanilla";
import { createPersistedStore, readJson, writeJson } from "./persistedStore.js";

const TOKEN_KEY = "token";

/** Holds the session token. `status` is "loading", "signed_out" or "signed_in". */
export function createSession({ device: { storage, secureStorage } }) {
  const store = createStore(() => ({ status: "loading", token: null }));
  const noticeStore = createPersistedStore(storage, "sessionNotice", { hasEnded: false });
  let isClosing = false;

  const getToken = () => store.getState().token;
  const isSignedIn = () => store.getState().status === "signed_in";
  const dismissEndedNotice = () => noticeStore.setState({ hasEnded: false });

  async function clearSession() {
    store.setState({ status: "signed_out", token: null });
    // A failure is harmless: `restoreSession` ignores a token without a cached courier.
    await secureStorage.removeItem(TOKEN_KEY).catch(() => {});
  }

  /** The iOS keychain outlives a reinstall, so a token counts only with `hasCachedCourier`. */
  async function restoreSession({ hasCachedCourier }) {
    const [token] = await Promise.all([
      readJson(secureStorage, TOKEN_KEY),
      noticeStore.restoreState(),
    ]);
    if (token && hasCachedCourier) store.setState({ status: "signed_in", token });
    else await clearSession();
  }

  async function openSession(token) {
    await writeJson(secureStorage, TOKEN_KEY, token);
    dismissEndedNotice();
    store.setState({ status: "signed_in", token });
  }

  /** Ends the session on the courier's request, once `sendRequest` has ended it on the server. */
  async function closeSession(sendRequest) {
    isClosing = true;
    try {
      await sendRequest();
      await clearSession();
    } catch (error) {
      // The server also closes the socket, which can end the session before the response arrives.
      if (isSignedIn()) throw error;
    } finally {
      isClosing = false;
    }
  }

  function handleUnauthorized() {
    noticeStore.setState({ hasEnded: !isClosing });
    clearSession();
  }

  /** Drops the token from memory only, so that the next `restoreSession` resumes the session. */
  function unloadSession() {
    store.setState(store.getInitialState());
  }

  return {
    store,
    noticeStore,
    getToken,
    isSignedIn,
    restoreSession,
    openSession,
    closeSession,
    unloadSession,
    handleUnauthorized,
    dismissEndedNotice,
  };
}

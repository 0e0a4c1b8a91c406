import { createPersistedStore } from "./persistedStore.js";

/** Keeps the application form as typed, which may not be valid yet, until it is submitted. */
export function createApplication({ device, courier }) {
  const store = createPersistedStore(device.storage, "application", { draft: null });

  function saveDraft(draft) {
    store.setState({ draft });
  }

  const clearDraft = () => saveDraft(null);

  async function submit(fields) {
    try {
      await courier.updateFields(fields);
    } catch (error) {
      // An earlier submission whose response was lost locks the fields; submitting again is safe.
      if (error.code !== "application_locked") throw error;
    }
    const submittedCourier = await courier.submitApplication();
    clearDraft();
    return submittedCourier;
  }

  return { store, getDraft: () => store.getState().draft, saveDraft, clearDraft, submit };
}

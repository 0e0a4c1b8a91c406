import { isApplicationEditable } from "@kolikry/domain";
import { createPersistedStore } from "./persistedStore.js";

/** Keeps the application form as typed, which may not be valid yet, until it is submitted. */
export function createApplication({ device, courier }) {
  const store = createPersistedStore(device.storage, "application", { draft: null });

  function saveDraft(draft) {
    store.setState({ draft });
  }

  const getDraft = () => store.getState().draft;
  const clearDraft = () => saveDraft(null);

  async function submitApplication(fields) {
    await courier.updateFields(fields);
    return courier.submitApplication();
  }

  courier.subscribe((current) => {
    if (current && !isApplicationEditable(current.status) && getDraft()) clearDraft();
  });

  return { store, getDraft, saveDraft, clearDraft, submitApplication };
}

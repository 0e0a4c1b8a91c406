import { createStore } from "zustand/vanilla";
import { AppError } from "./errors.js";
import { createSerialExecutor } from "./serialExecutor.js";

/** Returns the JSON value stored under `key`, or null if it is absent or unreadable. */
export async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

/** Stores `value` under `key`. Returns false if the write failed, as it does on a full disk. */
export async function writeJson(storage, key, value) {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}

/** Creates a store whose state is kept in `storage` under `key`. Writes are serialized. */
export function createPersistedStore(storage, key, initialState) {
  const store = createStore(() => initialState);
  const enqueueOperation = createSerialExecutor();

  async function restoreState() {
    store.setState({ ...(await readJson(storage, key)) });
  }

  /** Applies `update` at once and then stores the state. A failed write keeps it in memory. */
  function setState(update) {
    store.setState(update);
    return enqueueOperation(() => writeJson(storage, key, store.getState()));
  }

  /** Applies `getUpdate(state)` only after it is stored. Rejects with `storage_failed`. */
  function commitState(getUpdate) {
    return enqueueOperation(async () => {
      const state = store.getState();
      const isStored = await writeJson(storage, key, { ...state, ...getUpdate(state) });
      if (!isStored) throw new AppError("storage_failed", `Cannot write storage key "${key}".`);
      store.setState(getUpdate);
    });
  }

  return { ...store, restoreState, setState, commitState };
}

import { createStore } from "zustand/vanilla";

/**
 * Tracks whether the server is reachable. The latest result applies, whether it comes from the
 * system or from a request, because the system's network state can be stale after a resume.
 */
export function createConnectivity({ device }) {
  const store = createStore(() => ({ isConnected: true }));

  function setConnected(isConnected) {
    if (isConnected !== store.getState().isConnected) store.setState({ isConnected });
  }

  async function checkNetwork() {
    setConnected(await device.network.isConnected());
  }

  return { store, setConnected, checkNetwork };
}

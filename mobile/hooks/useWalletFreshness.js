import { useConnectivity } from "./useConnectivity.js";
import { useWallet } from "./useWallet.js";

/** `isCached` is true when the wallet on screen may be out of date. */
export function useWalletFreshness() {
  const { isConnected } = useConnectivity();
  const { data, isError, dataUpdatedAt } = useWallet();
  return { isCached: data !== undefined && (isError || !isConnected), updatedAtMs: dataUpdatedAt };
}

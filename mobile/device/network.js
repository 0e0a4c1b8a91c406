import * as Network from "expo-network";

// `isInternetReachable` is not used: whether the server answers is learned from requests.
export const network = {
  isConnected: async () => (await Network.getNetworkStateAsync()).isConnected,

  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(state.isConnected));
    return () => subscription.remove();
  },
};

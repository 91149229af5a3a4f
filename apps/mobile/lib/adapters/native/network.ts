import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { NetworkAdapter } from "../types";

// isInternetReachable is ignored: it is false on a local network that does reach the server.
export const network: NetworkAdapter = {
  subscribe: (listener) => {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(state.isConnected !== false);
    });
    void getNetworkStateAsync().then((state) => {
      if (isInitialStateNeeded) listener(state.isConnected !== false);
    });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};

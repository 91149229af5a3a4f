import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { NetworkState } from "expo-network";
import { AppState } from "react-native";

import type { NetworkAdapter } from "../types";

export const network: NetworkAdapter = {
  subscribe: (listener) => {
    let isReadPending = false;

    function reportState({ isConnected }: NetworkState): void {
      isReadPending = false;
      // isInternetReachable is ignored: it is false on a local network that does reach the server.
      listener(isConnected !== false);
    }

    async function readState(): Promise<void> {
      isReadPending = true;
      const state = await getNetworkStateAsync();
      if (isReadPending) reportState(state);
    }

    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network to a restricted background app, and no event when that ends.
      AppState.addEventListener("change", (status) => status === "active" && void readState()),
    ];
    void readState();
    return () => {
      isReadPending = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};

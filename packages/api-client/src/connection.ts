import { create } from "zustand";

/** `offline`: the device has no network. `unreachable`: the latest request met an outage. */
type ConnectionState = "connected" | "offline" | "unreachable";

export const useConnectionStore = create(() => ({ isOnline: true, isServerReachable: true }));

export function useConnectionState(): ConnectionState {
  return useConnectionStore(({ isOnline, isServerReachable }) => {
    if (!isOnline) return "offline";
    return isServerReachable ? "connected" : "unreachable";
  });
}

/** False while the device is offline or the server is unreachable. */
export function useIsConnected(): boolean {
  return useConnectionState() === "connected";
}

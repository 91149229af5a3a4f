import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Smaller changes are response latency; applying them would make countdowns jitter. */
const OFFSET_TOLERANCE_MS = 1000;

/** `offsetMs` is server time minus device time. It is persisted for cold starts offline. */
export const useServerTimeStore = create(
  persist(() => ({ offsetMs: 0 }), {
    name: "server-time",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Updates the offset from an `X-Server-Time` header value. Ignores a missing or invalid one. */
export function recordServerTime(header: unknown): void {
  if (typeof header !== "string") return;
  const offsetMs = Date.parse(header) - Date.now();
  if (Math.abs(offsetMs - useServerTimeStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerTimeStore.setState({ offsetMs });
  }
}

/** The server's current time, in milliseconds since the epoch. */
export function getServerNow(): number {
  return Date.now() + useServerTimeStore.getState().offsetMs;
}

import { useServerTimeStore } from "@stillin/api-client";
import { create } from "zustand";

import type { Instant } from "./format";

const TICK_INTERVAL_MS = 1000;

const useClockStore = create(() => ({ deviceNow: Date.now() }));

function updateClock(): void {
  useClockStore.setState({ deviceNow: Date.now() });
}

/** Starts the timer behind `useServerTime`, and returns the function that stops it. */
export function startClock(): () => void {
  updateClock();
  const timer = setInterval(updateClock, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Evaluates `select` on the server's time each second. The caller re-renders only when the result
 * changes.
 */
export function useServerTime<Value extends string | number | boolean>(
  select: (now: number) => Value,
): Value {
  const offsetMs = useServerTimeStore((state) => state.offsetMs);
  return useClockStore((state) => select(state.deviceNow + offsetMs));
}

/** True from `instant` on, in server time. False if `instant` is absent. */
export function useHasPassed(instant: Instant | null | undefined): boolean {
  const threshold = new Date(instant ?? Number.NaN).getTime();
  return useServerTime((now) => now >= threshold);
}

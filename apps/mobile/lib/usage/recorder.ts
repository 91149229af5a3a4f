import { getServerNow, subscribeToRequests } from "@stillin/api-client";
import { MAX_USAGE_BATCH_SIZE, sendUsageEvents } from "@stillin/api-client/usage";
import type { UsageEvent } from "@stillin/api-client/usage";
import { focusManager } from "@tanstack/react-query";
import { useSegments } from "expo-router";
import { useEffect } from "react";

import { getActionName } from "./action-names";
import { useUsageSharingStore } from "./sharing";

const FLUSH_INTERVAL_MS = 15_000;

/** Held in memory only. */
let bufferedEvents: UsageEvent[] = [];

/** A batch that fails is dropped: usage totals are not worth a retry. */
function flushEvents(): void {
  if (bufferedEvents.length > 0) void Promise.allSettled([sendUsageEvents(bufferedEvents)]);
  bufferedEvents = [];
}

function recordEvent(kind: UsageEvent["kind"], name: string): void {
  bufferedEvents.push({ kind, name, occurredAt: new Date(getServerNow()).toISOString() });
  if (bufferedEvents.length >= MAX_USAGE_BATCH_SIZE) flushEvents();
}

/** Returns the function that stops recording and discards the unsent events. */
function startRecording(): () => void {
  const timer = setInterval(flushEvents, FLUSH_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(flushEvents);
  const unsubscribeFromRequests = subscribeToRequests((method, template) => {
    const name = getActionName(method, template);
    if (name) recordEvent("action", name);
  });
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
    unsubscribeFromRequests();
    bufferedEvents = [];
  };
}

/** While sharing is on, records route patterns, such as `/games/[gameId]`, and action names. */
export function useUsageRecorder(): void {
  const isRecording = useUsageSharingStore(({ isEnabled, isPending }) => isEnabled && !isPending);
  const segments = useSegments().filter((segment) => !segment.startsWith("("));
  const screenName = `/${segments.join("/")}`;

  useEffect(() => (isRecording ? startRecording() : undefined), [isRecording]);
  useEffect(() => {
    if (isRecording) recordEvent("screen", screenName);
  }, [isRecording, screenName]);
}

import { api } from "../client";
import type { Schemas } from "../operations";

export type UsageEvent = Schemas["UsageEvent"];

/** The server's limit for one request. */
export const MAX_USAGE_BATCH_SIZE = 50;

export function sendUsageEvents(events: UsageEvent[]) {
  return api.post("/usage/events", { body: { events } });
}

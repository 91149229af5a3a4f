import { createPersistedStore } from "../persisted-store";

interface NotificationState {
  /** The answer to the permission explanation. It belongs to the device and survives sign-out. */
  explanationAnswer: "accepted" | "dismissed" | null;
  /** The random token that is registered as the user's `pushToken`. */
  installationToken: string | null;
  /** The newest inbox row that has been considered for an alert. Null until the inbox loads. */
  lastSeenId: string | null;
}

export const useNotificationStore = createPersistedStore<NotificationState>("notifications", {
  explanationAnswer: null,
  installationToken: null,
  lastSeenId: null,
});

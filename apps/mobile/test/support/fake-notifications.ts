import type {
  AlertTarget,
  NotificationPermission,
  NotificationsAdapter,
  ScheduledAlert,
} from "@/lib/adapters/types";

interface DeviceState {
  permission: NotificationPermission;
  /** The result of the system's permission prompt. */
  promptResult: NotificationPermission;
  schedule: ScheduledAlert[];
  badgeCount: number;
  /** The tap that launches the app. */
  launchTarget?: AlertTarget;
}

export function createFakeNotifications() {
  const state: DeviceState = {
    permission: "granted",
    promptResult: "granted",
    schedule: [],
    badgeCount: 0,
  };
  const listeners = new Set<(target: AlertTarget) => void>();
  const adapter = {
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => (state.permission = state.promptResult)),
    openSystemSettings: jest.fn(async () => undefined),
    presentAlert: jest.fn(async () => undefined),
    replaceSchedule: async (schedule) => void Object.assign(state, { schedule }),
    setBadgeCount: async (badgeCount) => void Object.assign(state, { badgeCount }),
    clearAll: async () => void Object.assign(state, { schedule: [], badgeCount: 0 }),
    subscribeToTaps: (listener) => {
      listeners.add(listener);
      if (state.launchTarget) listener(state.launchTarget);
      delete state.launchTarget;
      return () => void listeners.delete(listener);
    },
  } satisfies NotificationsAdapter;
  const tapAlert = (target: AlertTarget) => listeners.forEach((listener) => listener(target));
  return { ...adapter, state, tapAlert };
}

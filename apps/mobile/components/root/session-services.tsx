import { useRealtime } from "@stillin/api-client/realtime";

import { useDeviceRegistration } from "@/lib/device-registration";
import { usePermissionSync } from "@/lib/notifications/permission";
import { useAlertTaps } from "@/lib/notifications/use-alert-taps";
import { useAppIconBadge } from "@/lib/notifications/use-app-icon-badge";
import { useInboxAlerts } from "@/lib/notifications/use-inbox-alerts";
import { useLockReminders } from "@/lib/notifications/use-lock-reminders";
import { useUsageRecorder } from "@/lib/usage/recorder";
import { useUsageSharingSync } from "@/lib/usage/sharing";

/** Runs the background work of a session. A leaf component, so its updates re-render no screen. */
export function SessionServices() {
  useRealtime();
  useDeviceRegistration();
  usePermissionSync();
  useLockReminders();
  useInboxAlerts();
  useAppIconBadge();
  useAlertTaps();
  useUsageSharingSync();
  useUsageRecorder();
  return null;
}

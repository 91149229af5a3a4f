import type { ComponentType, RefObject } from "react";
import type { View } from "react-native";

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface ClipboardAdapter {
  copyText: (text: string) => Promise<void>;
}

export interface TextFile {
  /** The file name with its extension. Characters that file systems reserve are replaced. */
  name: string;
  mimeType: string;
  content: string;
}

/** Each method opens the system share sheet. Dismissing the sheet is not an error. */
export interface SharingAdapter {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
  /** Shares the view as a PNG image. On Android the view needs `collapsable={false}`. */
  shareView: (viewRef: RefObject<View | null>) => Promise<void>;
}

export interface HapticsAdapter {
  playSuccess: () => void;
  playSelection: () => void;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface AppearanceAdapter {
  /** Sets the scheme of system-drawn UI: the keyboard, pickers and the share sheet. */
  setColorScheme: (scheme: "system" | "light" | "dark") => void;
}

/** `undetermined`: the system will still show its prompt. */
export type NotificationPermission = "undetermined" | "granted" | "denied";

/** What a tap on an alert opens, and the inbox row that the tap marks as read. */
export interface AlertTarget {
  href: string;
  notificationId?: string;
}

export interface Alert {
  title: string;
  body: string;
  target: AlertTarget;
}

export interface ScheduledAlert extends Alert {
  id: string;
  /** Milliseconds since the epoch, on the device's clock. */
  triggerAt: number;
}

/** The device's local notifications. */
export interface NotificationsAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  presentAlert: (alert: Alert) => Promise<void>;
  /** Makes `alerts` the complete set of pending alerts. Calls take effect in order. */
  replaceSchedule: (alerts: ScheduledAlert[]) => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
  /** Removes pending and delivered alerts, an unhandled tap and the badge. */
  clearAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (target: AlertTarget) => void) => () => void;
}

export interface PushSender {
  /** Records `token` as the signed-in user's `pushToken`. */
  register: (token: string) => Promise<void>;
  /** Alerts the user `userId`. Without `target`, a tap opens the inbox. */
  send: (userId: string, title: string, body: string, target?: AlertTarget) => Promise<void>;
}

export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  /** The initial selection. */
  value: Date;
  /** The bounds guide the user but do not replace validation: Android applies them to days only. */
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that needs the device. An entry point passes one implementation to `<Root>`. */
export interface Adapters {
  appearance: AppearanceAdapter;
  clipboard: ClipboardAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: HapticsAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  pushSender: PushSender;
  sharing: SharingAdapter;
  tokenStorage: TokenStorage;
}

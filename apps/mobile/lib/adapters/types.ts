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
  sharing: SharingAdapter;
  tokenStorage: TokenStorage;
}

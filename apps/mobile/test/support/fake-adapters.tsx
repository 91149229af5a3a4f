import { TextInput } from "react-native";

import { DateTimeSheet } from "@/components/common/date-time-sheet";
import { createFakePushSender } from "@/dev/fake-push-sender";
import type {
  Adapters,
  DateTimePickerProps,
  SharingAdapter,
  TokenStorage,
} from "@/lib/adapters/types";

import { createFakeNotifications } from "./fake-notifications";

/** Tests choose a time by typing an ISO string into `date-time-picker` and pressing Done. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimeSheet {...props}>
      {(selection, onSelect) => (
        <TextInput
          testID="date-time-picker"
          value={selection.toISOString()}
          onChangeText={(text) => onSelect(new Date(text))}
        />
      )}
    </DateTimeSheet>
  );
}

function createFakeTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe: (listener: (isOnline: boolean) => void) => {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline: (value: boolean) => {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createAsyncMock<Method extends (...parameters: never[]) => Promise<void>>() {
  return jest.fn<Promise<void>, Parameters<Method>>().mockResolvedValue();
}

export function createFakeAdapters(token: string | null) {
  return {
    appearance: { setColorScheme: jest.fn() },
    clipboard: { copyText: createAsyncMock<Adapters["clipboard"]["copyText"]>() },
    DateTimePicker: FakeDateTimePicker,
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pushSender: createFakePushSender(jest.fn()),
    sharing: {
      shareText: createAsyncMock<SharingAdapter["shareText"]>(),
      shareFile: createAsyncMock<SharingAdapter["shareFile"]>(),
      shareView: createAsyncMock<SharingAdapter["shareView"]>(),
    },
    tokenStorage: createFakeTokenStorage(token),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

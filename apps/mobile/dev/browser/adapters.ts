import { captureRef } from "react-native-view-shot";

import type { Adapters } from "@/lib/adapters/types";

import { createFakePushSender } from "../fake-push-sender";
import { BrowserDateTimePicker } from "./date-time-picker";
import { browserNotifications } from "./notifications";

const TOKEN_KEY = "session-token";

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

/** Stand-ins for the browser preview. Shared text goes to the clipboard; files are downloaded. */
export const browserAdapters: Adapters = {
  appearance: {
    setColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
    },
  },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  DateTimePicker: BrowserDateTimePicker,
  haptics: {
    playSuccess: () => console.debug("haptics: success"),
    playSelection: () => console.debug("haptics: selection"),
  },
  network: {
    subscribe: (listener) => {
      const notifyListener = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener("online", notifyListener, { signal: controller.signal });
      window.addEventListener("offline", notifyListener, { signal: controller.signal });
      notifyListener();
      return () => controller.abort();
    },
  },
  notifications: browserNotifications,
  pushSender: createFakePushSender(console.info),
  sharing: {
    shareText: (text) => navigator.clipboard.writeText(text),
    shareFile: async ({ name, mimeType, content }) =>
      downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), name),
    shareView: async (viewRef) =>
      downloadFile(await captureRef(viewRef, { result: "data-uri" }), "still-in.png"),
  },
  tokenStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
};

import { Platform } from "react-native";

function readOption(key: string): string | null {
  return Platform.OS === "web" ? localStorage.getItem(key) : null;
}

/** Set in the browser's local storage by tests and screenshot scripts, which share one build. */
export const previewOptions = {
  apiBaseUrl: readOption("dev-api-url"),
  isPanelHidden: readOption("dev-panel") === "hidden",
};

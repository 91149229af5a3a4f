import Constants from "expo-constants";
import { Platform } from "react-native";

import { previewOptions } from "./preview-options";

const DEFAULT_API_PORT = "4000";

function getBundlerHostname(): string {
  if (Platform.OS === "web") return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname;
}

/** The development server, which runs on the same machine as the bundler. */
export const apiBaseUrl =
  previewOptions.apiBaseUrl ??
  `http://${getBundlerHostname()}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { Root } from "@/components/root/root";
import type { Adapters } from "@/lib/adapters/types";

import { apiBaseUrl } from "./api-base-url";
import { DevPanel } from "./panel/dev-panel";
import { previewOptions } from "./preview-options";

// Loaded conditionally, because importing a native adapter throws in a browser.
const adapters =
  Platform.OS === "web"
    ? require<{ browserAdapters: Adapters }>("./browser/adapters").browserAdapters
    : require<{ nativeAdapters: Adapters }>("@/lib/adapters/native").nativeAdapters;

function DevApp() {
  return (
    <Root adapters={adapters} apiBaseUrl={apiBaseUrl}>
      {!previewOptions.isPanelHidden && <DevPanel />}
    </Root>
  );
}

registerRootComponent(DevApp);

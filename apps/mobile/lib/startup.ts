import { configureApi } from "@stillin/api-client";
import { fontAssets } from "@stillin/ui";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";

import type { TokenStorage } from "./adapters/types";
import { useNotificationStore } from "./notifications/store";
import { clearSession, restoreSession, useSessionStore } from "./session";
import { useThemeStore } from "./theme-preference";
import { startClock } from "./time/clock";
import { useUsageSharingStore } from "./usage/sharing";

/** Configures the API client and loads local state. Sends no request. True once that is done. */
export function useStartup(tokenStorage: TokenStorage, apiBaseUrl: string): boolean {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    configureApi({
      baseUrl: apiBaseUrl,
      getToken: () => useSessionStore.getState().token,
      onUnauthorized: () => void clearSession(tokenStorage),
    });
    // A failed step leaves its default: signed out, the system theme or the system font.
    void Promise.allSettled([
      restoreSession(tokenStorage),
      ...[useThemeStore, useNotificationStore, useUsageSharingStore].map(async (store) =>
        store.persist.rehydrate(),
      ),
      loadFonts(fontAssets),
    ]).then(() => setIsStarted(true));
    return startClock();
  }, [tokenStorage, apiBaseUrl]);

  return isStarted;
}

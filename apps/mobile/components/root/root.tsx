import { ApiProvider } from "@stillin/api-client";
import { useIsRestoring } from "@tanstack/react-query";
import Constants from "expo-constants";
import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AdaptersContext } from "@/lib/adapters/context";
import type { Adapters } from "@/lib/adapters/types";
import { i18n } from "@/lib/i18n";
import { routeContext } from "@/lib/routes";
import { useStartup } from "@/lib/startup";

import { AppThemeProvider } from "./app-theme-provider";
import { SignOutCleanup } from "./sign-out-cleanup";

void preventAutoHideAsync();

interface RootProps {
  adapters: Adapters;
  /** The server's origin, such as `https://example.com`. */
  apiBaseUrl: string;
}

/** The whole app. `children` render above the routes, inside every provider. */
export function Root({ adapters, apiBaseUrl, children }: PropsWithChildren<RootProps>) {
  const isStarted = useStartup(adapters.tokenStorage, apiBaseUrl);
  if (!isStarted) return null;

  return (
    <AdaptersContext value={adapters}>
      <I18nextProvider i18n={i18n}>
        <ApiProvider
          cacheVersion={Constants.expoConfig?.version ?? ""}
          subscribeToNetwork={adapters.network.subscribe}
        >
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppThemeProvider>
                <Routes />
                <SignOutCleanup />
                {children}
              </AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ApiProvider>
      </I18nextProvider>
    </AdaptersContext>
  );
}

/** Keeps the splash screen until the cache is restored, so that the first frame has data. */
function Routes() {
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);
  return isRestoring ? null : <ExpoRoot context={routeContext} />;
}

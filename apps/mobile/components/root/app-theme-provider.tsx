import { palettes, UiProvider } from "@stillin/ui";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import type { PropsWithChildren } from "react";

import { useAdapters } from "@/lib/adapters/context";
import { useThemeName, useThemePreference } from "@/lib/theme-preference";

/** Applies the theme to components, the status bar and system-drawn UI. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useAdapters();
  const preference = useThemePreference();
  const themeName = useThemeName();

  useEffect(() => appearance.setColorScheme(preference), [appearance, preference]);
  useEffect(() => void setBackgroundColorAsync(palettes[themeName].background), [themeName]);

  return (
    <UiProvider colorScheme={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      {children}
    </UiProvider>
  );
}

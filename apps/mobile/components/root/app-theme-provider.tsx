import { palettes, UiProvider } from "@stillin/ui";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import type { Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import type { PropsWithChildren } from "react";

import { useAdapters } from "@/lib/adapters/context";
import { useThemeName, useThemePreference } from "@/lib/theme-preference";

function createNavigationTheme(base: Theme, themeName: "light" | "dark"): Theme {
  const { accent, background, card, text, border, danger } = palettes[themeName];
  return {
    ...base,
    colors: { primary: accent, background, card, text, border, notification: danger },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, "light"),
  dark: createNavigationTheme(DarkTheme, "dark"),
};

/** Applies the theme to components, navigators, the status bar and system-drawn UI. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useAdapters();
  const preference = useThemePreference();
  const themeName = useThemeName();

  useEffect(() => appearance.setColorScheme(preference), [appearance, preference]);
  useEffect(() => void setBackgroundColorAsync(palettes[themeName].background), [themeName]);

  return (
    <UiProvider colorScheme={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      <ThemeProvider value={NAVIGATION_THEMES[themeName]}>{children}</ThemeProvider>
    </UiProvider>
  );
}

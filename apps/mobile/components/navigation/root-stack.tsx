import { palettes } from "@stillin/ui";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { Theme } from "expo-router";

import { useThemeName } from "@/lib/theme-preference";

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

export function RootStack() {
  return (
    <ThemeProvider value={NAVIGATION_THEMES[useThemeName()]}>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
    </ThemeProvider>
  );
}

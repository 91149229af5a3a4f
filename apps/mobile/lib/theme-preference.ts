import { useColorScheme } from "react-native";

import { createPersistedStore } from "./persisted-store";

type ThemePreference = "system" | "light" | "dark";

export const useThemeStore = createPersistedStore<{ preference: ThemePreference }>("theme", {
  preference: "system",
});

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}

export function useThemePreference(): ThemePreference {
  return useThemeStore((state) => state.preference);
}

/** The theme to render: the stored preference, or the device's scheme for `system`. */
export function useThemeName(): "light" | "dark" {
  const preference = useThemePreference();
  const systemScheme = useColorScheme();
  if (preference !== "system") return preference;
  return systemScheme === "dark" ? "dark" : "light";
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { useColorScheme } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

export const useThemeStore = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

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

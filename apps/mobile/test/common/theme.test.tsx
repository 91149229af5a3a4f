import AsyncStorage from "@react-native-async-storage/async-storage";
import { palettes } from "@stillin/ui";
import { act, screen } from "@testing-library/react-native";
import { useTheme } from "expo-router";
import { Text } from "react-native";

import { setThemePreference } from "@/lib/theme-preference";

import { renderApp, renderComponent } from "../support/render-app";

function NavigationBackground() {
  return <Text testID="navigation" style={{ backgroundColor: useTheme().colors.card }} />;
}

it("applies a stored preference from the first frame", async () => {
  await AsyncStorage.setItem(
    "theme",
    JSON.stringify({ state: { preference: "dark" }, version: 0 }),
  );
  const { adapters } = await renderApp("/", { user: null });

  expect(screen.getByText("Sign in or get started")).toHaveStyle({ color: palettes.dark.text });
  expect(adapters.appearance.setColorScheme.mock.calls).toEqual([["dark"]]);
});

it("applies and stores a changed preference", async () => {
  await renderApp("/", { user: null });
  act(() => setThemePreference("light"));

  expect(screen.getByText("Sign in or get started")).toHaveStyle({ color: palettes.light.text });
  expect(await AsyncStorage.getItem("theme")).toContain("light");
});

it("themes the navigators, which draw the tab bar", async () => {
  await renderComponent(<NavigationBackground />);
  act(() => setThemePreference("dark"));

  expect(screen.getByTestId("navigation")).toHaveStyle({ backgroundColor: palettes.dark.card });
});

import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";

/** For a screen whose top is dark in both themes. Applies only while that screen is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

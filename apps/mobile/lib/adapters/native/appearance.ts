import { Appearance } from "react-native";

import type { AppearanceAdapter } from "../types";

export const appearance: AppearanceAdapter = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
};

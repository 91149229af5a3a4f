import { createFont, createTamagui, createTokens } from "tamagui";

import { fontFamilies } from "./fonts";
import { radius, space } from "./metrics";
import { palettes } from "./palettes";

function createWeightFont(family: string) {
  return createFont({ family, size: { true: 14 } });
}

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ space, size: space, radius, zIndex: { 0: 0 } }),
  themes: palettes,
  fonts: {
    medium: createWeightFont(fontFamilies.medium),
    semibold: createWeightFont(fontFamilies.semibold),
    bold: createWeightFont(fontFamilies.bold),
    extrabold: createWeightFont(fontFamilies.extrabold),
  },
  settings: { defaultFont: "medium", styleCompat: "react-native", defaultPosition: "relative" },
});

type TamaguiConfig = typeof tamaguiConfig;

declare module "tamagui" {
  interface TamaguiCustomConfig extends TamaguiConfig {}
}

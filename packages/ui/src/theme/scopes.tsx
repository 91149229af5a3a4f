import { createContext, use, type PropsWithChildren } from "react";
import { Theme } from "tamagui";

import { palettes, type ColorScheme, type Palette } from "./palettes";

export const ColorSchemeContext = createContext<ColorScheme>("light");
const PaletteContext = createContext<Palette>(palettes.light);

/** Returns the nearest theme's raw colours, for props that do not accept Tamagui tokens. */
export function useColors(): Palette {
  return use(PaletteContext);
}

function ThemeScope({ name, children }: PropsWithChildren<{ name: keyof typeof palettes }>) {
  return (
    <PaletteContext value={palettes[name]}>
      <Theme name={name}>{children}</Theme>
    </PaletteContext>
  );
}

export function HeroTheme({ children }: PropsWithChildren) {
  return <ThemeScope name="hero">{children}</ThemeScope>;
}

/** Applies the light or dark theme, also inside a `HeroTheme`. */
export function AppTheme({ children }: PropsWithChildren) {
  return <ThemeScope name={use(ColorSchemeContext)}>{children}</ThemeScope>;
}

import brand from "./brand.json";

const light = {
  background: "#F6F5F1",
  card: "#FFFFFF",
  sunken: "#ECEAE3",
  border: "#E2DFD6",
  raised: "#FFFFFF",
  outline: "#8F8A7A",
  text: "#17160F",
  muted: "#666253",
  accent: "#17733F",
  onAccent: "#FFFFFF",
  success: "#17693B",
  successTint: "#DFF3E5",
  danger: "#B3261E",
  dangerTint: "#FBE6E3",
  warning: "#8A4B00",
  warningTint: "#FDEED3",
  info: "#1F4E8C",
  infoTint: "#E2ECF9",
  neutral: "#666253",
  neutralTint: "#ECEAE3",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type ColorScheme = "light" | "dark";
export type Tone = "neutral" | "success" | "danger" | "warning" | "info";

const dark: Palette = {
  background: "#0F0E0B",
  card: "#1C1A15",
  sunken: "#28251E",
  border: "#322F26",
  raised: "#423E33",
  outline: "#767160",
  text: "#F7F6F2",
  muted: "#ABA592",
  accent: "#5FD38A",
  onAccent: "#06240F",
  success: "#74DB9A",
  successTint: "#14301F",
  danger: "#FF9C92",
  dangerTint: "#3A1714",
  warning: "#FFC46B",
  warningTint: "#382609",
  info: "#9CC3FA",
  infoTint: "#15263F",
  neutral: "#ABA592",
  neutralTint: "#28251E",
};

export const pitchColors = {
  ...brand.colors,
  line: "rgba(255,255,255,0.08)",
};

export const SCRIM_COLOR = "rgba(0,0,0,0.6)";

/** Applies on the pitch gradient in both colour schemes. Its surfaces are translucent. */
const hero: Palette = {
  ...dark,
  background: pitchColors.gradientEnd,
  card: "rgba(0,0,0,0.22)",
  sunken: "rgba(255,255,255,0.14)",
  border: "rgba(255,255,255,0.18)",
  raised: "rgba(255,255,255,0.24)",
  outline: "rgba(255,255,255,0.35)",
  text: "#FFFFFF",
  muted: "#BBD9C6",
  accent: pitchColors.highlight,
  onAccent: "#12290F",
  neutral: "#FFFFFF",
  neutralTint: "rgba(255,255,255,0.14)",
};

export const palettes = { light, dark, hero };

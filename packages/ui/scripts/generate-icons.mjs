// Renders the app's icon and splash images from the mark in src/theme/brand.json.
import { readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

const BRAND_FILE = new URL("../src/theme/brand.json", import.meta.url);
const OUTPUT_DIRECTORY = new URL("../../../apps/mobile/assets/", import.meta.url);

/** @type {typeof import("../src/theme/brand.json")} */
const { colors, mark } = JSON.parse(readFileSync(BRAND_FILE, "utf8"));

/**
 * @typedef {object} IconOptions
 * @property {number} pixelSize
 * @property {number} markScale The mark's width as a fraction of the image's.
 * @property {boolean} [hasBackground]
 * @property {boolean} [isMonochrome] Android tints these images and reads only their alpha.
 */

/** @type {Record<string, IconOptions>} */
const ICONS = {
  icon: { pixelSize: 1024, markScale: 0.6, hasBackground: true },
  // Android masks adaptive icons; only a centred circle of 61% of the width is always visible.
  "adaptive-icon": { pixelSize: 1024, markScale: 0.42 },
  "monochrome-icon": { pixelSize: 1024, markScale: 0.42, isMonochrome: true },
  "splash-icon": { pixelSize: 1024, markScale: 0.7 },
  "notification-icon": { pixelSize: 96, markScale: 0.92, isMonochrome: true },
  favicon: { pixelSize: 48, markScale: 0.76, hasBackground: true },
};

/** @param {IconOptions} options */
function buildSvg({ markScale, hasBackground, isMonochrome }) {
  const size = mark.size / markScale;
  const offset = (size - mark.size) / 2;
  const centre = mark.size / 2;
  const dots = mark.dots.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${mark.dotRadius}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <linearGradient id="pitch" x1="0.2" y1="0" x2="0.8" y2="1">
      <stop stop-color="${colors.gradientStart}"/><stop offset="1" stop-color="${colors.gradientEnd}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${hasBackground ? "url(#pitch)" : "none"}"/>
    <g transform="translate(${offset} ${offset})" fill="white">
      <g opacity="${isMonochrome ? 0.55 : mark.dotOpacity}">${dots.join("")}</g>
      <circle cx="${centre}" cy="${centre}" r="${mark.centreRadius}" fill="${isMonochrome ? "white" : colors.highlight}"/>
    </g>
  </svg>`;
}

for (const [name, options] of Object.entries(ICONS)) {
  const renderer = new Resvg(buildSvg(options), {
    fitTo: { mode: "width", value: options.pixelSize },
  });
  writeFileSync(new URL(`${name}.png`, OUTPUT_DIRECTORY), renderer.render().asPng());
}

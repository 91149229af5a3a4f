import { AppTheme, fontFamilies, HeroCard, palettes, Text, type ColorName } from "@stillin/ui";
import { screen } from "@testing-library/react-native";

import { renderUi } from "./render-ui";

/** Relative luminance as WCAG 2 defines it, for a #RRGGBB colour. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS: [ColorName, ColorName[]][] = [
  ["text", ["background", "card", "sunken", "raised", "successTint"]],
  ["muted", ["background", "card", "sunken", "successTint"]],
  ["accent", ["background", "card"]],
  ["onAccent", ["accent"]],
  ["success", ["successTint", "card"]],
  ["danger", ["dangerTint", "card", "background"]],
  ["warning", ["warningTint", "card"]],
  ["info", ["infoTint", "card"]],
  ["neutral", ["neutralTint", "card"]],
];

describe.each(["light", "dark"] as const)("%s palette", (scheme) => {
  const palette = palettes[scheme];

  test("every text colour has a contrast of 4.5 on its surfaces", () => {
    const failingPairs = TEXT_PAIRS.flatMap(([text, surfaces]) =>
      surfaces
        .filter((surface) => !(getContrast(palette[text], palette[surface]) >= 4.5))
        .map((surface) => `${text} on ${surface}`),
    );
    expect(failingPairs).toEqual([]);
  });

  test("an unchecked control has a contrast of 3 on a card", () => {
    expect(getContrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});

test("text takes the hero colour inside a HeroCard, and AppTheme restores the app's", () => {
  renderUi(
    <HeroCard>
      <Text>Inside</Text>
      <AppTheme>
        <Text>Restored</Text>
      </AppTheme>
    </HeroCard>,
  );
  expect(screen.getByText("Inside")).toHaveStyle({ color: palettes.hero.text });
  expect(screen.getByText("Restored")).toHaveStyle({ color: palettes.light.text });
});

test("a heading selects its weight by font family and has tabular figures", () => {
  renderUi(
    <Text role="heading" variant="countdown">
      42m
    </Text>,
  );
  expect(screen.getByRole("heading")).toHaveStyle({
    fontFamily: fontFamilies.extrabold,
    fontVariant: ["tabular-nums"],
    fontSize: 36,
    lineHeight: 42,
  });
});

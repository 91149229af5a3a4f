import type { PropsWithChildren, ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { styled, Text as TamaguiText, type GetProps } from "tamagui";

import { fontFamilies } from "../theme/fonts";
import { COMPACT_FONT_SCALE } from "../theme/metrics";
import { useColors } from "../theme/scopes";

const StyledText = styled(TamaguiText, {
  color: "$text",
  position: "relative",
  textAlign: "left",
  variants: {
    variant: {
      display: { fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
      countdown: { fontSize: 36, lineHeight: 42, letterSpacing: -1 },
      title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
      headline: { fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
      subtitle: { fontSize: 17, lineHeight: 22 },
      heading: { fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
      lead: { fontSize: 16, lineHeight: 25 },
      strong: { fontSize: 14, lineHeight: 18 },
      body: { fontSize: 14, lineHeight: 20 },
      callout: { fontSize: 12.5, lineHeight: 17 },
      caption: { fontSize: 12, lineHeight: 16, color: "$muted" },
      label: {
        fontSize: 11,
        lineHeight: 14,
        letterSpacing: 0.7,
        textTransform: "uppercase",
        color: "$muted",
      },
      micro: { fontSize: 10, lineHeight: 13 },
    },
  } as const,
});

type FontWeight = keyof typeof fontFamilies;
export type TextProps = GetProps<typeof StyledText> & { weight?: FontWeight };
type TextVariant = NonNullable<TextProps["variant"]>;

const VARIANT_WEIGHTS: Record<TextVariant, FontWeight> = {
  display: "extrabold",
  countdown: "extrabold",
  title: "extrabold",
  headline: "bold",
  subtitle: "bold",
  heading: "bold",
  lead: "medium",
  strong: "bold",
  body: "medium",
  callout: "semibold",
  caption: "medium",
  label: "bold",
  micro: "bold",
};

/** Type that is already large grows less with the system text size, so that its words still fit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  countdown: 1,
  title: COMPACT_FONT_SCALE,
  headline: 1.3,
};

const WORD_JOINER = "\u2060";
const ZERO_WIDTH_SPACE = "\u200b";

/** A shorter address fits on one line at 320 pt and a text scale of 1.5. */
const MIN_BREAKABLE_ADDRESS_LENGTH = 17;

function addAddressBreaks(address: string): string {
  if (address.length < MIN_BREAKABLE_ADDRESS_LENGTH) return address;
  return address.replace(/[@._+](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`);
}

/** Forbids a line break inside a score, and allows one between the parts of an e-mail address. */
function addLineBreakHints(children: ReactNode): ReactNode {
  if (typeof children !== "string") return children;
  return children.replace(/(\d–)(\d)/g, `$1${WORD_JOINER}$2`).replace(/\S+@\S+/g, addAddressBreaks);
}

export function Text({
  variant = "body",
  weight = VARIANT_WEIGHTS[variant],
  children,
  ...props
}: TextProps) {
  return (
    <StyledText
      variant={variant}
      fontFamily={`$${weight}`}
      fontVariant={["tabular-nums"]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      aria-level={props.role === "heading" ? 2 : undefined}
      {...props}
    >
      {addLineBreakHints(children)}
    </StyledText>
  );
}

/** A bold span that inherits its size from the enclosing `Text`. */
export function Strong({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <NativeText style={{ fontFamily: fontFamilies.bold, color: colors.text }}>
      {addLineBreakHints(children)}
    </NativeText>
  );
}

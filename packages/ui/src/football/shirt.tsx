import { memo, useId } from "react";
import Svg, { ClipPath, Defs, Path } from "react-native-svg";

export interface ShirtDesign {
  pattern: "plain" | "stripes" | "hoops" | "halves" | "sleeves";
  primary: string;
  secondary: string;
  trim: string;
}

interface ShirtProps {
  /** `null` draws the neutral shirt of an unknown club. */
  shirt: ShirtDesign | null;
  size?: number;
  isGreyed?: boolean;
}

const NEUTRAL_SHIRT: ShirtDesign = {
  pattern: "plain",
  primary: "#B9B5A7",
  secondary: "#B9B5A7",
  trim: "#FFFFFF",
};

/** A translucent mid grey, which outlines a white shirt on white and a black shirt on black. */
const OUTLINE_COLOR = "rgba(140,140,140,0.7)";
const OUTLINE_PATH = "M14 4.5Q20 9 26 4.5L37.5 11L33.2 21L28.3 19V36.5H11.7V19L6.8 21L2.5 11Z";
const COLLAR_PATH = "M14 4.5Q20 9 26 4.5L27.3 5.3Q20 13.2 12.7 5.3Z";

/** The areas in the secondary colour, before clipping to the outline. */
const PATTERN_PATHS: Record<ShirtDesign["pattern"], string | null> = {
  plain: null,
  stripes:
    "M5.3 0h3.2v40H5.3ZM11.9 0h3.2v40h-3.2ZM18.4 0h3.2v40h-3.2ZM24.9 0h3.2v40h-3.2ZM31.5 0h3.2v40h-3.2Z",
  hoops: "M0 11h40v4.2H0ZM0 19.4h40v4.2H0ZM0 27.8h40v4.2H0Z",
  halves: "M20 0h20v40H20Z",
  sleeves: "M0 0h11.7v40H0ZM28.3 0H40v40H28.3Z",
};

function greyOutShirt(shirt: ShirtDesign): ShirtDesign {
  return { ...shirt, primary: "#9C9C9C", secondary: "#E4E4E4", trim: "#E4E4E4" };
}

/** Decorative: the club's name is always shown or announced beside it. */
export const Shirt = memo(function Shirt({ shirt, size = 36, isGreyed = false }: ShirtProps) {
  const clipId = useId();
  const design = shirt ?? NEUTRAL_SHIRT;
  const { pattern, primary, secondary, trim } = isGreyed ? greyOutShirt(design) : design;
  const patternPath = PATTERN_PATHS[pattern];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0.5 1 39 39"
      style={{ flexShrink: 0, opacity: isGreyed ? 0.65 : 1 }}
    >
      <Path d={OUTLINE_PATH} fill={primary} />
      {patternPath && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={OUTLINE_PATH} />
            </ClipPath>
          </Defs>
          <Path d={patternPath} fill={secondary} clipPath={`url(#${clipId})`} />
        </>
      )}
      <Path d={COLLAR_PATH} fill={trim} />
      <Path
        d={OUTLINE_PATH}
        fill="none"
        stroke={OUTLINE_COLOR}
        strokeWidth={0.9}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

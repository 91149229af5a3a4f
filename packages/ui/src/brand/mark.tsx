import Svg, { Circle } from "react-native-svg";

import brand from "../theme/brand.json";
import { useColors } from "../theme/scopes";

const { mark } = brand;

export function Mark({ size = 88 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      {mark.dots.map(({ x, y }) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={mark.dotRadius}
          fill={colors.text}
          fillOpacity={mark.dotOpacity}
        />
      ))}
      <Circle cx={mark.size / 2} cy={mark.size / 2} r={mark.centreRadius} fill={colors.accent} />
    </Svg>
  );
}

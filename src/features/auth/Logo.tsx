import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { colors } from "@/theme/tokens";

export function Logo(): ReactElement {
  return (
    <Svg width={52} height={52} viewBox="0 0 48 48">
      <Rect
        x={0.5}
        y={0.5}
        width={47}
        height={47}
        rx={12}
        fill={colors.accentSurface}
        stroke={colors.accent}
      />
      <Path
        d="M13 37h17a6 6 0 0 0 0-12H19a6 6 0 0 1 0-12h10"
        fill="none"
        stroke={colors.onAccentSurface}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
      <Circle cx={35.5} cy={13} r={2.6} fill={colors.accent} />
    </Svg>
  );
}

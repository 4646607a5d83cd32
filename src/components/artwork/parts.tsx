import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

export interface BikeProps {
  /** The body colour. */
  color: string;
}

export const BLACK = "#0d0e16";
export const ENGINE = "#20222f";
export const IRON = "#4a4e60";
export const STEEL = "#6d7186";
export const CHROME = "#b2b6ca";
export const GOLD = "#d8a657";
export const LEATHER = "#7a4a32";
export const GLASS = "rgba(190, 220, 245, 0.6)";
export const SHADE = "rgba(13, 14, 22, 0.28)";
export const LIGHT = "#ffffff";

/** Every bike faces right and stands on this line. */
const GROUND_Y = 132.5;

export function Tube({
  d,
  color,
  width,
}: {
  d: string;
  color: string;
  width: number;
}): ReactElement {
  return <Path d={d} fill="none" stroke={color} strokeWidth={width} />;
}

interface WheelProps {
  x: number;
  /** To the outside of the tyre. */
  radius?: number;
  tireWidth?: number;
  spoked?: boolean;
  knobby?: boolean;
}

export function Wheel({
  x,
  radius = 34.5,
  tireWidth = 11,
  spoked = false,
  knobby = false,
}: WheelProps): ReactElement {
  const y = GROUND_Y - radius;
  const rimRadius = radius - tireWidth - 1;
  const spokes = Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    return `M${x} ${y}l${(rimRadius * Math.cos(angle)).toFixed(1)} ${(rimRadius * Math.sin(angle)).toFixed(1)}`;
  });
  return (
    <G fill="none">
      {spoked && <Path d={spokes.join("")} stroke={CHROME} strokeWidth={0.7} />}
      <Circle cx={x} cy={y} r={radius - tireWidth / 2} stroke={BLACK} strokeWidth={tireWidth} />
      {knobby && (
        <Circle
          cx={x}
          cy={y}
          r={radius}
          stroke={BLACK}
          strokeWidth={4}
          strokeDasharray={[4.5, 4]}
          strokeLinecap="butt"
        />
      )}
      <Circle cx={x} cy={y} r={rimRadius} stroke="#8b8fa3" strokeWidth={spoked ? 2.2 : 1.5} />
      <Circle cx={x} cy={y} r={spoked ? 7 : rimRadius * 0.45} fill={IRON} />
    </G>
  );
}

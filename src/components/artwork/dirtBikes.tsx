import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import {
  BLACK,
  CHROME,
  ENGINE,
  GLASS,
  GOLD,
  IRON,
  LIGHT,
  SHADE,
  STEEL,
  Tube,
  Wheel,
  type BikeProps,
} from "./parts";

export function AdventureBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={52} radius={33} tireWidth={10} spoked />
      <Wheel x={190} radius={36} tireWidth={9} spoked />
      <Tube d="M52 100L106 88" color={STEEL} width={7} />
      <Tube d="M190 96L164 30" color={GOLD} width={6} />
      <Path d="M92 56h58l2 24-10 20h-38l-10-16z" fill={ENGINE} />
      <Circle cx={118} cy={84} r={9} fill={IRON} />
      <Tube d="M106 98L78 84" color={CHROME} width={4} />
      <Path d="M106 98h34l10-12 3 5-9 15h-36z" fill={CHROME} />
      <Path d="M34 42l66 6 10 20-26 2-28-14z" fill={color} />
      <Path d="M102 48q10-22 32-21l32 5 12 10 36 12-42-1-16 17-24 6-26-14z" fill={color} />
      <Path d="M128 52l36-12 5 5-36 15z" fill={LIGHT} />
      <Path d="M46 36l30 1q12 9 30 5l-3 10q-20 3-32-5l-25-3z" fill={BLACK} />
      <Tube d="M156 60l2 14-16 18-8-18z" color={CHROME} width={2.5} />
      <Path d="M166 32L162 4q12 6 18 34z" fill={GLASS} />
      <Tube d="M160 30l-6-14-14-1" color={BLACK} width={4} />
      <Path d="M166 28l14 6 4 11-14-3z" fill={BLACK} />
      <Tube d="M180 35l3 8" color={LIGHT} width={3} />
      <Path d="M14 14h28q3 0 3 3v20H12V17q0-3 2-3z" fill={CHROME} />
      <Tube d="M13 21h31" color={STEEL} width={2} />
      <Tube d="M12 39h36" color={BLACK} width={3} />
      <Path d="M22 48h42q3 0 3 3v22l-8 9H22q-3 0-3-3V51q0-3 3-3z" fill={CHROME} />
      <Tube d="M20 56h46M31 53v7M55 53v7" color={STEEL} width={2} />
    </>
  );
}

export function OffroadBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={52} radius={31} tireWidth={7} spoked knobby />
      <Wheel x={188} radius={34} tireWidth={6} spoked knobby />
      <Tube d="M52 101L106 86" color={CHROME} width={6} />
      <Tube d="M96 84l8-26" color={GOLD} width={3.5} />
      <Tube d="M188 98L174 60" color={CHROME} width={4} />
      <Tube d="M176 66L160 24" color={GOLD} width={6} />
      <Path d="M106 56h34l4 22-8 16h-26l-6-14z" fill={ENGINE} />
      <Circle cx={120} cy={82} r={8} fill={IRON} />
      <Tube d="M156 42l-10 36-8 17h-28l-6-11" color={STEEL} width={3} />
      <Tube d="M138 62q16 2 10 12-6 4-20-6L70 56" color={CHROME} width={5} />
      <Tube d="M70 56L40 48" color={CHROME} width={9} />
      <Path d="M14 28l54 8 42 4v10l-48-2z" fill={color} />
      <Path d="M56 44l48 2-4 18-22 2z" fill={LIGHT} />
      <Path d="M106 42l34-12 20 6-6 14-22 16-8-12-20-2z" fill={color} />
      <Path d="M124 46l32-6-2 8-21 12z" fill={SHADE} />
      <Path d="M50 30q40 10 84-3l4 5q-42 18-86 5z" fill={BLACK} />
      <Tube d="M160 24l-4-11-14-1" color={BLACK} width={3.5} />
      <Path d="M163 20l9 2 7 20-9 1z" fill={LIGHT} />
      <Path d="M160 50q26-18 58-4l-2 3q-28-6-54 6z" fill={color} />
    </>
  );
}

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

export function NakedBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={52} />
      <Wheel x={188} />
      <Tube d="M52 98L104 88" color={STEEL} width={7} />
      <Tube d="M188 98L162 34" color={GOLD} width={5} />
      <Path d="M98 62h54l2 20-12 22h-36l-10-18z" fill={ENGINE} />
      <Circle cx={120} cy={88} r={9} fill={IRON} />
      <Tube d="M150 70q10 36-12 38h-34l-30-12" color={CHROME} width={4} />
      <Tube d="M100 104l-32-14" color={CHROME} width={9} />
      <Path d="M104 54q12-22 34-20l22 10-6 20-44 2z" fill={color} />
      <Path d="M30 40l40 6 36 10 2 12-34-6z" fill={color} />
      <Path d="M40 38l30 3q14 10 38 8l-3 8q-22 2-36-8z" fill={BLACK} />
      <Tube d="M162 34l-4-10-12-2" color={BLACK} width={4} />
      <Path d="M168 36l12 6 2 14-10-2z" fill={BLACK} />
      <Tube d="M180 45l2 9" color={LIGHT} width={3} />
      <Tube d="M168 68q18-10 36 0" color={color} width={5} />
    </>
  );
}

export function SportBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={52} />
      <Wheel x={188} />
      <Tube d="M52 98L108 90" color={STEEL} width={8} />
      <Tube d="M188 98L166 46" color={GOLD} width={5} />
      <Path d="M90 60h60v48h-44l-12-22z" fill={ENGINE} />
      <Tube d="M92 106L60 88" color={CHROME} width={10} />
      <Tube d="M110 112L92 106" color={CHROME} width={4} />
      <Tube d="M146 56L108 70L102 92" color={IRON} width={8} />
      <Path d="M18 28l42 6 40 22 4 14-26-6-36-17z" fill={color} />
      <Path d="M98 54q10-22 32-21l24 10-4 16-48 6z" fill={color} />
      <Path d="M58 33q18 16 44 15l-3 9q-24 0-44-17z" fill={BLACK} />
      <Path d="M164 40q-4-12-4-20 20 6 32 22z" fill={GLASS} />
      <Tube d="M162 43l-12-2" color={BLACK} width={4} />
      <Path
        d="M160 39l22-2q20 7 32 23l-18 3q-30 0-39 18-9 17-3 36h-50l-4-10 26-14-8-22 28-14z"
        fill={color}
      />
      <Path d="M126 93l26-5q-3 14 2 29h-50l-4-10z" fill={SHADE} />
      <Path d="M124 72l44-20 5 4-46 23z" fill={LIGHT} />
      <Path d="M134 82l20-10-5 12z" fill={BLACK} />
      <Tube d="M194 50l11 7" color={LIGHT} width={3} />
      <Tube d="M172 72q16-10 34-1" color={color} width={5} />
    </>
  );
}

export function TouringBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={54} radius={32} />
      <Wheel x={192} radius={32} />
      <Tube d="M192 100L168 46" color={CHROME} width={6} />
      <Path d="M84 64h72l2 28-10 20H92z" fill={ENGINE} />
      <Tube d="M120 113L34 108" color={CHROME} width={8} />
      <Tube d="M116 98h22" color={STEEL} width={12} />
      <Path d="M100 58q14-20 36-18l22 6-2 26-54 4z" fill={color} />
      <Path d="M40 56h64l6 24-22 14H50z" fill={color} />
      <Path d="M44 22q10-2 11 8l3 13 18 1q8 12 28 8l-1 11H44z" fill={BLACK} />
      <Path d="M14 30q0-10 12-10h18l4 28H20q-6 0-6-6z" fill={color} />
      <Tube d="M16 34h29" color={SHADE} width={2} />
      <Path d="M14 70q0-12 14-12h44q10 0 10 10l-6 26q-2 6-10 6H32q-14 0-17-14z" fill={color} />
      <Path d="M15 84h63l-2 10q-2 6-10 6H32q-14 0-17-14z" fill={SHADE} />
      <Tube d="M30 58h42q10 0 10 10l-4 16" color={SHADE} width={2} />
      <Path d="M166 36L157 4q18 6 30 36z" fill={GLASS} />
      <Tube d="M160 38l-12-9-12 1" color={BLACK} width={4} />
      <Path d="M156 36l24-2q18 8 26 26l-6 6q-30-2-38 18l-6 20-14-4-6-32z" fill={color} />
      <Path d="M138 76l30-2-6 10-6 20-14-4z" fill={SHADE} />
      <Path d="M156 34h12l2 8h-14z" fill={BLACK} />
      <Tube d="M193 49l7 9" color={LIGHT} width={4} />
      <Tube d="M168 80q20-18 46-1" color={color} width={7} />
    </>
  );
}

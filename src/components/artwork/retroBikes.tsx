import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import {
  BLACK,
  CHROME,
  ENGINE,
  IRON,
  LEATHER,
  LIGHT,
  SHADE,
  STEEL,
  Tube,
  Wheel,
  type BikeProps,
} from "./parts";

export function ClassicBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={54} radius={33} tireWidth={8} spoked />
      <Wheel x={186} radius={33} tireWidth={8} spoked />
      <Tube d="M17 92a38 38 0 0 1 66-18" color={CHROME} width={4} />
      <Tube d="M152 84a38 38 0 0 1 56-16" color={CHROME} width={4} />
      <Tube d="M54 100h48l-8-38M160 44l-12 60H102" color={BLACK} width={4} />
      <Tube d="M56 96l12-34" color={CHROME} width={5} />
      <Tube d="M186 100L162 36" color={CHROME} width={4.5} />
      <Path d="M96 62h46l4 28-6 16h-38z" fill={ENGINE} />
      <Tube d="M120 68h22M120 73h22M120 78h22M121 83h20" color={STEEL} width={2.5} />
      <Tube d="M112 95h20" color={CHROME} width={15} />
      <Circle cx={131} cy={95} r={4.5} fill={IRON} />
      <Path d="M82 62h26l-4 20H90z" fill={color} />
      <Tube d="M142 72q16 6 8 28-3 10-16 10H84" color={CHROME} width={4} />
      <Tube d="M88 110L36 104" color={CHROME} width={8} />
      <Path d="M104 58q2-18 28-19 24-1 26 13 0 9-10 9h-40z" fill={color} />
      <Path d="M113 50q8-5 16-2v8h-16z" fill={BLACK} />
      <Circle cx={142} cy={50} r={3} fill={LIGHT} />
      <Path d="M38 54q0-7 8-7l58 2 2 11H40z" fill={LEATHER} />
      <Tube d="M54 49v9M64 49v9M74 50v8M84 50v8M94 50v8" color={SHADE} width={1.5} />
      <Tube d="M162 36l-3-11-10-2M159 25l-2-10" color={CHROME} width={3} />
      <Tube d="M150 23l-8 1" color={BLACK} width={4.5} />
      <Circle cx={156} cy={12} r={3.5} fill={CHROME} />
      <Circle cx={176} cy={44} r={9} fill={CHROME} />
      <Path d="M180 35q10 9 0 18z" fill={LIGHT} />
    </>
  );
}

export function CruiserBike({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={48} radius={31} tireWidth={12} />
      <Wheel x={200} radius={32} tireWidth={9} spoked />
      <Tube d="M48 102l42 10h60l14-62" color={BLACK} width={5} />
      <Path d="M82 76h62l4 34H88z" fill={ENGINE} />
      <Tube d="M120 96l-10-18M124 96l12-20" color={CHROME} width={14} />
      <Tube d="M104 84l12-7M107 89l12-7M130 74l12 7M127 79l12 7" color={IRON} width={1.5} />
      <Circle cx={122} cy={100} r={10} fill={CHROME} />
      <Circle cx={122} cy={100} r={5} fill={IRON} />
      <Tube d="M200 100L164 38" color={CHROME} width={5} />
      <Path d="M10 98a39 39 0 0 1 76-6l-9 6q-10-17-30-16-22 0-30 18z" fill={color} />
      <Tube d="M172 80q20-20 48-8" color={color} width={7} />
      <Path d="M98 72q16-24 46-25 18 0 18 11 0 9-16 11z" fill={color} />
      <Tube d="M120 62q14-8 32-6" color={LIGHT} width={2} />
      <Path d="M36 56q14-5 26 2 10 10 22 10l18-4-2 12q-22 6-36-6z" fill={BLACK} />
      <Tube d="M34 64l-7-26" color={CHROME} width={2.5} />
      <Tube d="M30 38l3 11" color={BLACK} width={6} />
      <Tube d="M138 84q10 22-10 32H44M110 88q-2 18-16 20H40" color={CHROME} width={5.5} />
      <Tube d="M164 38q2-16-8-20l-14 4" color={CHROME} width={3.5} />
      <Tube d="M144 21l-9 4" color={BLACK} width={5} />
      <Path d="M172 46q6-9 16-8v16q-10 1-16-8z" fill={CHROME} />
      <Tube d="M189 40v12" color={LIGHT} width={3} />
    </>
  );
}

export function Scooter({ color }: BikeProps): ReactElement {
  return (
    <>
      <Wheel x={62} radius={22} tireWidth={9} />
      <Wheel x={182} radius={22} tireWidth={9} />
      <Tube d="M182 110L170 76" color={CHROME} width={5} />
      <Tube d="M62 111l30 2" color={IRON} width={9} />
      <Tube d="M58 116l-24-4" color={CHROME} width={7} />
      <Path
        d="M26 100q2-34 36-38h44q6 16 4 28 0 12 12 12h16q14-2 15-18l-1-48 12-2q12 26 12 50l-16 12-8 16q-2 3-8 3H96l-8-10H32q-6 0-6-5z"
        fill={color}
      />
      <Path d="M34 100q6-22 30-22 22 0 28 22z" fill={SHADE} />
      <Tube d="M112 103h28" color={BLACK} width={3} />
      <Tube d="M152 38l1 46q0 24-16 27H100" color={CHROME} width={2} />
      <Path d="M156 100q4-22 26-22 20 0 26 20-26-8-52 2z" fill={color} />
      <Tube d="M160 90q8-13 22-12" color={SHADE} width={1.5} />
      <Path d="M44 58q0-9 10-9h46q9 0 9 8l-2 7H46z" fill={LEATHER} />
      <Tube d="M46 64H28l-4-10" color={CHROME} width={2.5} />
      <Tube d="M158 38l-2-12" color={color} width={8} />
      <Path d="M146 22q10-7 22-4v14q-12 1-22-4z" fill={color} />
      <Path d="M168 17q8 8 0 16z" fill={LIGHT} />
      <Tube d="M147 25l-11 1" color={BLACK} width={5} />
      <Tube d="M152 20l-4-10" color={CHROME} width={2} />
      <Circle cx={147} cy={8} r={3.5} fill={CHROME} />
    </>
  );
}

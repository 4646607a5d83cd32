import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import { colors } from "@/theme/tokens";

import type { ColorName } from "./Text";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 20, color = "textSecondary" }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

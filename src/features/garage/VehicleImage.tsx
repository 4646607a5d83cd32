import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { VehicleIllustration } from "@/components/VehicleIllustration";

import type { Vehicle } from "./queries";

interface VehicleImageProps {
  vehicle: Vehicle;
  /** `thumbnail` suits a list row, and `cover` the full width of a card or a screen. */
  variant?: "thumbnail" | "cover";
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

export function VehicleImage({
  vehicle,
  variant = "thumbnail",
  style,
}: VehicleImageProps): ReactElement {
  return (
    <VehicleIllustration
      category={vehicle.category ?? "naked"}
      seed={vehicle.name}
      backdrop={variant === "cover"}
      style={style}
    />
  );
}

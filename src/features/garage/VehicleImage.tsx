import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { VehicleIllustration } from "@/components/VehicleIllustration";
import { PhotoImage } from "@/features/photos/PhotoImage";

import type { Vehicle } from "./queries";

interface VehicleImageProps {
  vehicle: Vehicle;
  /** `thumbnail` suits a list row, and `cover` a card. Only a screen's `header` loads the full photo. */
  variant?: "thumbnail" | "cover" | "header";
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

/** The signature photo, or else the illustration of the vehicle's category. */
export function VehicleImage({
  vehicle,
  variant = "thumbnail",
  style,
}: VehicleImageProps): ReactElement {
  const { signaturePhoto: photo, category, brand, model } = vehicle;

  if (!photo) {
    return (
      <VehicleIllustration
        category={category ?? "naked"}
        seed={`${brand} ${model}`}
        backdrop={variant !== "thumbnail"}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      {variant === "header" && (
        <PhotoImage photo={photo} size="full" transparent style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});

import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { VehicleIllustration } from "@/components/VehicleIllustration";

import type { CatalogModel } from "./queries";

interface ModelImageProps {
  model: CatalogModel;
  backdrop?: boolean;
  style: StyleProp<ViewStyle>;
}

export function ModelImage({ model, ...imageProps }: ModelImageProps): ReactElement {
  // VehicleImage uses the same seed, so that the bike keeps its colour in the garage.
  const seed = `${model.brand} ${model.name}`;
  return <VehicleIllustration category={model.category} seed={seed} {...imageProps} />;
}

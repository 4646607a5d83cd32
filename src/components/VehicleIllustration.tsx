import { memo, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { G } from "react-native-svg";

import { colors } from "@/theme/tokens";

import { Landscape, LANDSCAPE_NAMES, type LandscapeName } from "./artwork/Landscape";
import { AdventureBike, OffroadBike } from "./artwork/dirtBikes";
import { ClassicBike, CruiserBike, Scooter } from "./artwork/retroBikes";
import { NakedBike, SportBike, TouringBike } from "./artwork/roadBikes";

const DRAWINGS = {
  naked: NakedBike,
  sport: SportBike,
  touring: TouringBike,
  adventure: AdventureBike,
  cruiser: CruiserBike,
  scooter: Scooter,
  offroad: OffroadBike,
  classic: ClassicBike,
};

const BODY_COLORS = ["#5b8fdb", "#c9564a", "#7cbf8e", "#dcdde4", "#9184d9", "#e08a4c", "#4fb0b5"];

interface VehicleIllustrationProps {
  category: keyof typeof DRAWINGS;
  /** Any stable text, such as a model's name. It selects the body colour and the landscape. */
  seed: string;
  /** Overrides the seed's body colour. */
  color?: string;
  /** True shows the seed's landscape, and false a plain tile. */
  backdrop?: boolean | LandscapeName;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
}

function selectBySeed<Item>(items: readonly Item[], seed: string): Item | undefined {
  const hash = [...seed].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
  return items[hash % items.length];
}

/** Stands in for the photo of a vehicle or a model. */
export const VehicleIllustration = memo(function VehicleIllustration({
  category,
  seed,
  color,
  backdrop = false,
  style,
}: VehicleIllustrationProps): ReactElement {
  const Drawing = DRAWINGS[category];
  const landscapeName = backdrop === true ? selectBySeed(LANDSCAPE_NAMES, seed) : backdrop;
  return (
    <View style={[styles.container, style]}>
      {landscapeName && <Landscape name={landscapeName} />}
      <View style={landscapeName ? styles.onRoad : styles.centered}>
        <Svg
          width="100%"
          height="100%"
          viewBox="6 2 228 132"
          preserveAspectRatio={landscapeName ? "xMidYMax meet" : "xMidYMid meet"}
        >
          <G strokeLinecap="round" strokeLinejoin="round">
            <Drawing color={color ?? selectBySeed(BODY_COLORS, seed) ?? colors.accent} />
          </G>
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: "hidden", backgroundColor: colors.cardRaised },
  onRoad: { position: "absolute", top: "16%", bottom: "7%", left: "8%", right: "8%" },
  centered: { position: "absolute", top: "4%", bottom: "10%", left: "4%", right: "4%" },
});

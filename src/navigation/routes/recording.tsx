import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActiveRideView } from "@/features/recording/live/ActiveRideView";

function LiveRideRoute(_: StaticScreenProps<{ vehicleId?: string } | undefined>): ReactElement {
  return <ActiveRideView />;
}

export const recordingScreens = {
  LiveRide: { screen: LiveRideRoute, options: { animation: "slide_from_bottom" } },
} as const;

import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LiveRideScreen } from "@/features/recording/live/LiveRideScreen";

function LiveRideRoute({
  route,
}: StaticScreenProps<{ vehicleId?: string } | undefined>): ReactElement {
  return <LiveRideScreen vehicleId={route.params?.vehicleId} />;
}

export const recordingScreens = {
  LiveRide: { screen: LiveRideRoute, options: { animation: "slide_from_bottom" } },
} as const;

import { type ReactElement, useState } from "react";

import { useRecorderState } from "../RecorderContext";
import { ActiveRideView } from "./ActiveRideView";
import { ReadyView } from "./ReadyView";

interface LiveRideScreenProps {
  /** Preselected while no ride is active. Opening the screen never starts one. */
  vehicleId?: string;
}

export function LiveRideScreen({ vehicleId }: LiveRideScreenProps): ReactElement {
  const hasRide = useRecorderState(({ ride }) => ride !== null);
  // The screen closes when its ride ends, and must not show the ready state on the way out.
  const [hasShownRide, setHasShownRide] = useState(hasRide);
  if (hasRide && !hasShownRide) setHasShownRide(true);

  return hasShownRide ? <ActiveRideView /> : <ReadyView vehicleId={vehicleId} />;
}

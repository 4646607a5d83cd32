import { type ReactElement, useState } from "react";

import type { RideVehicle } from "../Recorder";
import { useRecorderState } from "../RecorderContext";
import { ActiveRideView } from "./ActiveRideView";
import { ReadyView, type ReadyViewProps } from "./ReadyView";

/** Shows the active ride, or else a Start button. Opening it never starts a ride. */
export function LiveRideScreen<Vehicle extends RideVehicle>(
  props: ReadyViewProps<Vehicle>,
): ReactElement {
  const hasRide = useRecorderState(({ ride }) => ride !== null);
  // The screen closes when its ride ends, and must not show the ready state on the way out.
  const [hasShownRide, setHasShownRide] = useState(hasRide);
  if (hasRide && !hasShownRide) setHasShownRide(true);

  // A second link to the open screen brings another vehicleId.
  return hasShownRide ? <ActiveRideView /> : <ReadyView key={props.vehicleId} {...props} />;
}

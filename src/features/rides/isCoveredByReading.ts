import type { Vehicle } from "@/features/garage/queries";

import type { Ride } from "./types";

/** True when the vehicle's latest odometer reading was taken after the ride, and so includes it. */
export function isCoveredByReading(ride: Ride, { mileageSetAt }: Vehicle): boolean {
  return (
    mileageSetAt !== null && Date.parse(mileageSetAt) >= Date.parse(ride.endedAt ?? ride.startedAt)
  );
}

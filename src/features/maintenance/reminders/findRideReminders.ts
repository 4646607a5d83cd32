import type { Vehicle } from "@/features/garage/queries";
import type { Ride } from "@/features/rides/types";

import type { Reminder } from "../types";
import { getDueMileageKm } from "./reminderStatus";

function sumDistancesKm(rides: readonly Ride[]): number {
  return rides.reduce((totalKm, ride) => totalKm + ride.distanceM / 1000, 0);
}

/** True when the ride's distance is in the vehicle's mileage, or will be after the upload. */
function isCounted(ride: Ride, { mileageSetAt }: Vehicle): boolean {
  const isCovered =
    mileageSetAt !== null && Date.parse(mileageSetAt) >= Date.parse(ride.endedAt ?? ride.startedAt);
  return !isCovered && (ride.mileageStatus === "added" || ride.isMileagePending);
}

/** The reminders whose due mileage the ride passed. `rides` are the vehicle's, newest first. */
export function findRideReminders(
  rideId: string,
  vehicle: Vehicle,
  rides: readonly Ride[],
  reminders: readonly Reminder[],
): Reminder[] {
  const countedRides = rides.filter((ride) => isCounted(ride, vehicle));
  const index = countedRides.findIndex((ride) => ride.id === rideId);
  if (index === -1) return [];

  const pendingRides = countedRides.filter((ride) => ride.mileageStatus !== "added");
  const currentKm = vehicle.mileageKm + sumDistancesKm(pendingRides);
  const endKm = Math.round(currentKm - sumDistancesKm(countedRides.slice(0, index)));
  const startKm = Math.round(currentKm - sumDistancesKm(countedRides.slice(0, index + 1)));
  return reminders.filter((reminder) => {
    const dueKm = getDueMileageKm(reminder);
    return dueKm !== null && startKm < dueKm && dueKm <= endKm;
  });
}

import type { Vehicle } from "@/features/garage/queries";
import { isCoveredByReading } from "@/features/rides/isCoveredByReading";
import type { Ride } from "@/features/rides/types";

import type { Reminder } from "../types";
import { getDueMileageKm } from "./reminderStatus";

function sumDistancesKm(rides: readonly Ride[]): number {
  return rides.reduce((totalKm, ride) => totalKm + ride.distanceM / 1000, 0);
}

/** True when the ride's distance is in the vehicle's mileage, which includes queued additions. */
function isCounted(ride: Ride, vehicle: Vehicle): boolean {
  const isConfirmed = ride.mileageStatus === "added" || ride.isMileagePending;
  return isConfirmed && !isCoveredByReading(ride, vehicle);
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

  const endKm = Math.round(vehicle.mileageKm - sumDistancesKm(countedRides.slice(0, index)));
  const startKm = Math.round(vehicle.mileageKm - sumDistancesKm(countedRides.slice(0, index + 1)));
  return reminders.filter((reminder) => {
    const dueKm = getDueMileageKm(reminder);
    return dueKm !== null && startKm < dueKm && dueKm <= endKm;
  });
}

import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAccountId } from "@/api/ApiContext";
import type { Vehicle } from "@/features/garage/queries";
import { MIN_RIDE_DISTANCE_M } from "@/features/recording/rules/rideSession";
import { useServices } from "@/services/ServicesContext";
import { DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

import { isCoveredByReading } from "../isCoveredByReading";
import { rideKeys } from "../rideKeys";
import type { Ride } from "../types";
import { useRideCommands } from "../useRideCommands";
import { useRideVehicles } from "../useRideVehicles";

export interface MileageOffer {
  vehicle: Vehicle;
  /** A declined offer moves from its card to the menu. */
  isDeclined: boolean;
  accept(): void;
  decline(): void;
}

/** Decided from the vehicle, because the server has not seen a local ride or a queued edit. */
function canAddMileage(ride: Ride, vehicle: Vehicle): boolean {
  if (ride.distanceM < MIN_RIDE_DISTANCE_M) return false;
  const isConfirmed = ride.mileageStatus === "added" || ride.isMileagePending;
  return vehicle.kind === "owned" && !isConfirmed && !isCoveredByReading(ride, vehicle);
}

/** Null when the ride's distance cannot be added to an odometer. */
export function useMileageOffer(ride: Ride): MileageOffer | null {
  const { database, reportError } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useAccountId() ?? DEVICE_OWNER_ID;
  const runCommand = useRideCommands(ride.id);
  const vehicle = useRideVehicles().find(({ id }) => id === ride.vehicleId);
  const storageKey = `mileageDeclined.${ride.id}`;
  const queryKey = rideKeys.getMileageDeclined(ride.id);
  const { data: isDeclined } = useQuery({
    queryKey,
    queryFn: async () => (await readValue<boolean>(database, ownerId, storageKey)) ?? false,
    staleTime: Infinity,
    networkMode: "always",
    meta: { persistence: "never" },
  });

  if (!vehicle || isDeclined === undefined || !canAddMileage(ride, vehicle)) return null;
  const { id, mileageKm, mileageSetAt } = vehicle;
  const addition = { vehicle: { id, mileageKm, mileageSetAt }, distanceM: ride.distanceM };
  return {
    vehicle,
    isDeclined,
    accept: () => void runCommand(({ confirmMileage }) => confirmMileage(addition)),
    decline() {
      queryClient.setQueryData(queryKey, true);
      writeValue(database, ownerId, storageKey, true).catch(reportError);
    },
  };
}

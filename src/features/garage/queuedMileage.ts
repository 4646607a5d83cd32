import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Schemas } from "@/api/client";
import { filterItemsByKind } from "@/features/uploads/uploadItems";
import { useUploadQueue } from "@/features/uploads/UploadQueueContext";

type Vehicle = Schemas["VehicleResponse"];

export const MILEAGE_ITEM_KIND = "ride.mileage";

/** A ride's distance that the rider has confirmed, with the odometer that they saw then. */
export interface MileageAddition {
  vehicle: Pick<Vehicle, "id" | "mileageKm" | "mileageSetAt">;
  distanceM: number;
}

/** Oldest first, without refused ones. */
export function useQueuedMileage(): MileageAddition[] {
  return useStore(
    useUploadQueue().store,
    useShallow(({ items }) =>
      filterItemsByKind<MileageAddition>(items, MILEAGE_ITEM_KIND)
        .filter(({ refusal }) => !refusal)
        .map(({ payload }) => payload),
    ),
  );
}

export function applyQueuedMileage(
  vehicle: Vehicle,
  queuedAdditions: readonly MileageAddition[],
): Vehicle {
  // A later odometer reading already covers the ride.
  const additions = queuedAdditions.filter(
    ({ vehicle: { id, mileageSetAt } }) =>
      id === vehicle.id && mileageSetAt === vehicle.mileageSetAt,
  );
  const [first] = additions;
  if (!first) return vehicle;

  const addedM = additions.reduce((sum, { distanceM }) => sum + distanceM, 0);
  // Not added to vehicle.mileageKm, which includes an addition whose response was lost.
  const expectedKm = first.vehicle.mileageKm + Math.round(addedM / 1000);
  return { ...vehicle, mileageKm: Math.max(vehicle.mileageKm, expectedKm) };
}

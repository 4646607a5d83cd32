import { hasErrorCode } from "@/api/errors";
import { MILEAGE_ITEM_KIND } from "@/features/garage/queuedMileage";
import type { LocalRide } from "@/features/recording/localRides";

/** The kinds of upload item whose subject is a ride's id. */
export const RIDE_ITEM_KINDS = {
  /** The state of an active ride. Payload: LocalRide. */
  activeState: "ride.activeState",
  /** A finished ride with its points. Payload: FinishedLocalRide. */
  recording: "ride.recording",
  /** Payload: RideEdit. */
  edit: "ride.edit",
  /** Payload: MileageAddition. */
  mileage: MILEAGE_ITEM_KIND,
  deletion: "ride.deletion",
} as const;

export interface FinishedLocalRide extends LocalRide {
  endedAtMs: number;
}

/** One field per item, so that a refused field stops no other. */
export type RideEdit =
  { title: string | null } | { story: string | null } | { vehicleId: string; vehicleName: string };

export function isRideDeletedError(error: unknown): boolean {
  return hasErrorCode(error, "ride_deleted");
}

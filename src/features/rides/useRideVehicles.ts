import { useVehiclesQuery, type Vehicle } from "@/features/garage/queries";

/** The vehicles that a ride can belong to: owned ones, and others that already have rides. */
export function useRideVehicles(): Vehicle[] {
  const { data: vehicles = [] } = useVehiclesQuery();
  return vehicles.filter(({ kind, rideCount }) => kind === "owned" || rideCount > 0);
}

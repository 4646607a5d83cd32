import { formatDistanceKm } from "@/utils/formatNumber";

const TWO_DECIMALS_BELOW_M = 9995;

/** Two decimals at first, so that the rider sees within seconds that the ride is recording. */
export function formatLiveDistanceKm(distanceM: number): string {
  return distanceM < TWO_DECIMALS_BELOW_M
    ? (distanceM / 1000).toFixed(2)
    : formatDistanceKm(distanceM);
}

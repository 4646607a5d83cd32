const RIDE_URL = "hairpin://ride";
const RIDE_URL_PATTERN = /^hairpin:\/\/ride\/?(?:\?([^#]*))?(?:#.*)?$/i;

export function createRideUrl(vehicleId?: string): string {
  return vehicleId ? `${RIDE_URL}?vehicleId=${encodeURIComponent(vehicleId)}` : RIDE_URL;
}

/** Returns null for any other link, such as the one that opens a development build. */
export function parseRideUrl(url: string): { vehicleId?: string } | null {
  const match = RIDE_URL_PATTERN.exec(url);
  if (!match) return null;
  return { vehicleId: new URLSearchParams(match[1]).get("vehicleId") || undefined };
}

import polyline from "@mapbox/polyline";

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A list of segments. No line is drawn between two segments. */
export type Route = readonly (readonly Coordinate[])[];

/** Decodes the API's form of a route: one polyline of precision 5 per segment. */
export function decodeRoute(polylines: readonly string[]): Coordinate[][] {
  return polylines.map((encoded) =>
    polyline.decode(encoded).map(([latitude, longitude]) => ({ latitude, longitude })),
  );
}

export function encodeRoute(route: Route): string[] {
  return route.map((segment) =>
    polyline.encode(segment.map(({ latitude, longitude }) => [latitude, longitude])),
  );
}

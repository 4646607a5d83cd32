import simplify from "simplify-js";

import type { Coordinate } from "@/utils/route";

import type { RidePoint } from "./rules/types";

export const MAX_ROUTE_VERTEX_COUNT = 2000;
/** Simplifying to half of the limit spreads its cost over at least 1,000 points. */
const SIMPLIFIED_VERTEX_COUNT = MAX_ROUTE_VERTEX_COUNT / 2;
/** About 1 m. */
const INITIAL_TOLERANCE_DEGREES = 0.00001;

/** The route that the live map draws. */
export interface LiveRoute {
  segments: Coordinate[][];
  lastSegment: number | null;
  toleranceDegrees: number;
}

export const EMPTY_ROUTE: LiveRoute = {
  segments: [],
  lastSegment: null,
  toleranceDegrees: INITIAL_TOLERANCE_DEGREES,
};

export function countVertices(segments: readonly Coordinate[][]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

function simplifySegment(segment: readonly Coordinate[], toleranceDegrees: number): Coordinate[] {
  const vertices = segment.map(({ latitude, longitude }) => ({ x: longitude, y: latitude }));
  return simplify(vertices, toleranceDegrees).map(({ x, y }) => ({ latitude: y, longitude: x }));
}

function simplifyRoute(route: LiveRoute): LiveRoute {
  // A segment keeps both of its ends, so no tolerance fits more segments than this.
  const source = route.segments.slice(-SIMPLIFIED_VERTEX_COUNT / 2);
  for (let { toleranceDegrees } = route; ; toleranceDegrees *= 1.5) {
    const segments = source.map((segment) => simplifySegment(segment, toleranceDegrees));
    if (countVertices(segments) <= SIMPLIFIED_VERTEX_COUNT) {
      return { ...route, segments, toleranceDegrees };
    }
  }
}

/** Closed segments keep their identity, so the map does not redraw them. */
export function extendRoute(route: LiveRoute, points: readonly RidePoint[]): LiveRoute {
  if (points.length === 0) return route;

  const segments = route.segments.slice(0, -1);
  let openSegment = route.segments.at(-1)?.slice() ?? [];
  let { lastSegment } = route;
  for (const { lat, lng, segment } of points) {
    if (segment !== lastSegment && openSegment.length > 0) {
      segments.push(openSegment);
      openSegment = [];
    }
    openSegment.push({ latitude: lat, longitude: lng });
    lastSegment = segment;
  }
  segments.push(openSegment);

  const extended = { ...route, segments, lastSegment };
  return countVertices(segments) > MAX_ROUTE_VERTEX_COUNT ? simplifyRoute(extended) : extended;
}

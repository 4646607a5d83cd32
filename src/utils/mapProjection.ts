import { line } from "d3-shape";

import type { Coordinate, Route } from "./route";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The parts of a map that other views cover, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** `center` lies in the middle of the uncovered area. `zoom` is a Web Mercator zoom level. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export type Projection = (coordinate: Coordinate) => Point;

const WORLD_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_FIT_ZOOM = 16;

/** Projects with Web Mercator at zoom 0. */
function toWorldPoint({ latitude, longitude }: Coordinate): Point {
  return {
    x: (longitude / 360) * WORLD_SIZE,
    y: (-Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

function toCoordinate({ x, y }: Point): Coordinate {
  return {
    latitude: Math.atan(Math.sinh((-y / WORLD_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x / WORLD_SIZE) * 360,
  };
}

/** Returns the camera that fits `route` into `area`, or null when it has no points. */
export function fitCamera(route: Route, area: Size): MapCamera | null {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { latitude, longitude } of route.flat()) {
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
  }
  if (south > north) {
    return null;
  }
  const topLeft = toWorldPoint({ latitude: north, longitude: west });
  const bottomRight = toWorldPoint({ latitude: south, longitude: east });
  const scale = Math.min(
    Math.max(area.width, 1) / (bottomRight.x - topLeft.x),
    Math.max(area.height, 1) / (bottomRight.y - topLeft.y),
  );
  return {
    center: toCoordinate({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    zoom: Math.min(Math.log2(scale), MAX_FIT_ZOOM),
  };
}

/** Returns the projection that puts the camera's center at `origin`. */
export function createProjection(camera: MapCamera, origin: Point): Projection {
  const center = toWorldPoint(camera.center);
  const scale = 2 ** camera.zoom;
  return (coordinate) => {
    const { x, y } = toWorldPoint(coordinate);
    return { x: origin.x + (x - center.x) * scale, y: origin.y + (y - center.y) * scale };
  };
}

export function calculateMetersPerPoint({ center, zoom }: MapCamera): number {
  return (
    (EQUATOR_LENGTH_M * Math.cos(center.latitude * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom)
  );
}

const drawLine = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

/** Returns SVG path data with one subpath per segment. */
export function createRoutePath(route: Route, project: Projection): string {
  return route.map((segment) => drawLine(segment.map(project)) ?? "").join("");
}

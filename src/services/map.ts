import type { ComponentType } from "react";

import type { MapCamera, MapInsets } from "@/utils/mapProjection";
import type { Coordinate, Route } from "@/utils/route";

export interface MapMarker {
  kind: "start" | "end" | "rider";
  coordinate: Coordinate;
}

export interface MapViewProps {
  segments: Route;
  /** Each segment is drawn once per stroke, in order. */
  strokes: readonly { color: string; width: number }[];
  /** Drawn beneath `segments`. */
  dottedSegments?: Route;
  markers: readonly MapMarker[];
  camera: MapCamera;
  /** While true, the view stays where the rider dragged it and ignores `camera`. */
  isPanned: boolean;
  insets: MapInsets;
  interactive: boolean;
  onPan: () => void;
}

/** A map with tiles. It fills its parent. */
export type MapView = ComponentType<MapViewProps>;

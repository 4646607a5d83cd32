import { memo, useMemo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { RouteMap } from "@/components/RouteMap";
import { EMPTY_ROUTE, extendRoute } from "@/features/recording/liveRoute";
import type { RidePoint } from "@/features/recording/rules/types";

import { samplePoints } from "../buildOverview";
import type { PointRange } from "./indexedTrack";

/** Few enough to redraw during a drag. */
const MAX_SAMPLE_COUNT = 600;
/** The map leaves this much of the window to the bars, the figures and the handles. */
const RESERVED_HEIGHT = 540;
const MIN_HEIGHT = 150;

interface Props {
  points: readonly RidePoint[];
  range: PointRange;
}

/** The part that remains as a line, over the whole route in dots. */
export const CropMap = memo(function CropMap({ points, range }: Props): ReactElement {
  const height = Math.max(useWindowDimensions().height - RESERVED_HEIGHT, MIN_HEIGHT);
  const samples = useMemo(() => samplePoints(points, MAX_SAMPLE_COUNT), [points]);
  const wholeRoute = useMemo(() => extendRoute(EMPTY_ROUTE, samples).segments, [samples]);
  const { first, last } = range;
  const keptPoints = [
    ...points.slice(first, first + 1),
    ...samples.filter(({ seq }) => seq > first && seq < last),
    ...points.slice(last, last + 1),
  ];

  return (
    <RouteMap
      route={extendRoute(EMPTY_ROUTE, keptPoints).segments}
      dottedRoute={wholeRoute}
      style={{ height }}
    />
  );
});

import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { MapViewProps } from "@/services/map";
import { DOTTED_STROKE, MARKER_BORDER, MARKER_HALO_COLOR, ROUTE_MARKERS } from "@/theme/routeStyle";
import { createRoutePath, type Projection } from "@/utils/mapProjection";

interface RouteLayerProps extends Pick<
  MapViewProps,
  "segments" | "dottedSegments" | "strokes" | "markers"
> {
  project: Projection;
}

/** A route's lines and markers, as children for an Svg. */
export function RouteLayer({
  segments,
  dottedSegments = [],
  strokes,
  markers,
  project,
}: RouteLayerProps): ReactElement {
  const paths = segments.map((segment) => createRoutePath([segment], project));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {dottedSegments.length > 0 && (
        <Path
          testID="route-dotted"
          d={createRoutePath(dottedSegments, project)}
          stroke={DOTTED_STROKE.color}
          strokeWidth={DOTTED_STROKE.width}
          strokeDasharray={[0.1, DOTTED_STROKE.gap]}
        />
      )}
      {strokes.map(({ color, width }) =>
        paths.map((path, index) => (
          <Path key={`${width}-${index}`} d={path} stroke={color} strokeWidth={width} />
        )),
      )}
      {markers.map(({ kind, coordinate }) => {
        const { x, y } = project(coordinate);
        const { color, radius, haloRadius } = ROUTE_MARKERS[kind];
        return (
          <G key={kind} testID={`route-marker-${kind}`}>
            <Circle cx={x} cy={y} r={haloRadius} fill={MARKER_HALO_COLOR} />
            <Circle
              cx={x}
              cy={y}
              r={radius}
              fill={color}
              stroke={MARKER_BORDER.color}
              strokeWidth={MARKER_BORDER.width}
            />
          </G>
        );
      })}
    </G>
  );
}

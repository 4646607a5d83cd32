import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { RouteLayer } from "@/components/RouteLayer";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { MapViewProps } from "@/services/map";
import { createProjection, type MapCamera, type Point, type Size } from "@/utils/mapProjection";

/** Each family is a set of parallel, winding lines, `spacing` points apart. */
const LINE_FAMILIES = [
  { angle: 1.75, spacing: 620, amplitude: 60, color: "#1b2740", width: 26 },
  { angle: 0.2, spacing: 105, amplitude: 30, color: "#242736", width: 1 },
  { angle: 1.35, spacing: 125, amplitude: 34, color: "#242736", width: 1 },
  { angle: 2.5, spacing: 330, amplitude: 52, color: "#2a2d3c", width: 2.5 },
  { angle: 0.85, spacing: 390, amplitude: 46, color: "#2a2d3c", width: 2 },
];
const SAMPLE_STEP = 8;

/** `center` is in map points at the current zoom, so the lines stay put as the view moves. */
function createFamilyPath(
  family: (typeof LINE_FAMILIES)[number],
  center: Point,
  size: Size,
): string {
  const [cos, sin] = [Math.cos(family.angle), Math.sin(family.angle)];
  const centerAlong = center.x * cos + center.y * sin;
  const centerAcross = center.y * cos - center.x * sin;
  const radius = Math.hypot(size.width, size.height) / 2 + 2 * family.amplitude;
  let path = "";
  for (
    let index = Math.floor((centerAcross - radius) / family.spacing);
    index * family.spacing < centerAcross + radius;
    index++
  ) {
    for (let along = -radius; along < radius; along += SAMPLE_STEP) {
      const phase = (centerAlong + along) / (95 + 25 * Math.sin(index)) + index * 2.4;
      const bend = Math.sin(phase) + 0.3 * Math.sin(phase * 2.7 + index);
      const across = index * family.spacing + bend * family.amplitude - centerAcross;
      const x = size.width / 2 + along * cos - across * sin;
      const y = size.height / 2 + along * sin + across * cos;
      path += `${along === -radius ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`;
    }
  }
  return path;
}

/** Stands in for Google Maps, with invented roads and rivers. It can be dragged but not zoomed. */
export function FakeMapView({
  camera,
  isPanned,
  insets,
  interactive,
  onPan,
  ...layer
}: MapViewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [pan, setPan] = useState<{ camera: MapCamera; offset: Point } | null>(null);
  const lastPointer = useRef<Point | null>(null);
  const view = isPanned && pan ? pan : { camera, offset: { x: 0, y: 0 } };

  function renderMap({ width, height }: Size): ReactElement {
    const project = createProjection(view.camera, {
      x: width / 2 + view.offset.x,
      y: (insets.top + height - insets.bottom) / 2 + view.offset.y,
    });
    const origin = project({ latitude: 0, longitude: 0 });
    const center = { x: width / 2 - origin.x, y: height / 2 - origin.y };
    return (
      <Svg width={width} height={height}>
        <G fill="none" strokeLinejoin="round">
          {LINE_FAMILIES.map((family) => (
            <Path
              key={family.angle}
              d={createFamilyPath(family, center, { width, height })}
              stroke={family.color}
              strokeWidth={family.width}
            />
          ))}
        </G>
        <RouteLayer {...layer} project={project} />
      </Svg>
    );
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
      onPointerMove={({ nativeEvent: { buttons, pageX, pageY } }) => {
        const previous = lastPointer.current;
        lastPointer.current = { x: pageX, y: pageY };
        if (interactive && buttons === 1 && previous) {
          const offset = {
            x: view.offset.x + pageX - previous.x,
            y: view.offset.y + pageY - previous.y,
          };
          setPan({ camera: view.camera, offset });
          onPan();
        }
      }}
    >
      {size && renderMap(size)}
    </View>
  );
}

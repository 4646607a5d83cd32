import { Fragment, useEffect, useRef, useState, type ReactElement } from "react";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import NativeMapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type MapStyleElement,
} from "react-native-maps";

import type { MapMarker, MapViewProps } from "@/services/map";
import { DOTTED_STROKE, MARKER_BORDER, MARKER_HALO_COLOR, ROUTE_MARKERS } from "@/theme/routeStyle";
import { colors } from "@/theme/tokens";
import { calculateMetersPerPoint, type MapCamera } from "@/utils/mapProjection";

const CAMERA_ANIMATION_MS = 600;

const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: colors.map }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.textSecondary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.map }] },
  { featureType: "poi", stylers: [{ visibility: "off" }] },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: colors.divider }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: colors.outline }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: "#1b2740" }] },
];

/** react-native-maps measures a pattern in metres on iOS, and in pixels on Android. */
function getDotPattern(camera: MapCamera): number[] {
  const unitsPerPoint = Platform.OS === "ios" ? calculateMetersPerPoint(camera) : PixelRatio.get();
  return [DOTTED_STROKE.width * unitsPerPoint, DOTTED_STROKE.gap * unitsPerPoint];
}

export function GoogleMapView({
  segments,
  dottedSegments = [],
  strokes,
  markers,
  camera,
  isPanned,
  insets,
  interactive,
  onPan,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const {
    center: { latitude, longitude },
    zoom,
  } = camera;
  // On Android, a child inserted before another overwrites it in the map's list of features, so it
  // cannot be removed later. Remounting all children when the list changes only ever appends.
  const featureListKey = [
    dottedSegments.length,
    segments.length,
    strokes.length,
    ...markers.map(({ kind }) => kind),
  ].join();

  useEffect(() => {
    if (isReady && !isPanned) {
      mapRef.current?.animateCamera(
        { center: { latitude, longitude }, zoom },
        { duration: CAMERA_ANIMATION_MS },
      );
    }
  }, [isReady, isPanned, latitude, longitude, zoom]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_MAP_STYLE}
      userInterfaceStyle="dark"
      initialCamera={{ ...camera, heading: 0, pitch: 0 }}
      // On Android, setting the padding before the map is ready can crash.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      pointerEvents={interactive ? "auto" : "none"}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, details) => details.isGesture && onPan()}
    >
      <Fragment key={featureListKey}>
        {dottedSegments.map((segment, index) => (
          <Polyline
            key={`dotted-${index}`}
            coordinates={[...segment]}
            strokeColor={DOTTED_STROKE.color}
            strokeWidth={DOTTED_STROKE.width}
            lineDashPattern={getDotPattern(camera)}
            zIndex={-1}
            lineCap="round"
          />
        ))}
        {strokes.flatMap(({ color, width }, zIndex) =>
          segments.map((segment, index) => (
            <Polyline
              key={`${zIndex}-${index}`}
              coordinates={[...segment]}
              strokeColor={color}
              strokeWidth={width}
              zIndex={zIndex}
              lineCap="round"
              lineJoin="round"
            />
          )),
        )}
        {markers.map((marker) => (
          <DotMarker key={marker.kind} {...marker} />
        ))}
      </Fragment>
    </NativeMapView>
  );
}

function DotMarker({ kind, coordinate }: MapMarker): ReactElement {
  const { color, radius, haloRadius } = ROUTE_MARKERS[kind];
  const dotSize = 2 * radius + MARKER_BORDER.width;
  const haloSize = Math.max(2 * haloRadius, dotSize);
  return (
    <Marker coordinate={coordinate} anchor={{ x: 0.5, y: 0.5 }} zIndex={kind === "start" ? 10 : 11}>
      <View collapsable={false} style={[styles.halo, { width: haloSize, height: haloSize }]}>
        <View style={[styles.dot, { width: dotSize, height: dotSize, backgroundColor: color }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 999,
    backgroundColor: MARKER_HALO_COLOR,
  },
  dot: { borderRadius: 999, borderWidth: MARKER_BORDER.width, borderColor: MARKER_BORDER.color },
});

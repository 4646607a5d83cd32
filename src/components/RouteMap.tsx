import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg from "react-native-svg";

import { useIsOnline } from "@/api/connectivity";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { MapMarker } from "@/services/map";
import { useServices } from "@/services/ServicesContext";
import { OVERLAID_ROUTE_STROKES, ROUTE_MARKERS, ROUTE_STROKES } from "@/theme/routeStyle";
import { colors, spacing } from "@/theme/tokens";
import {
  calculateMetersPerPoint,
  createProjection,
  fitCamera,
  type MapCamera,
  type MapInsets,
  type Size,
} from "@/utils/mapProjection";
import type { Coordinate, Route } from "@/utils/route";

import { DotGrid } from "./DotGrid";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { RouteLayer } from "./RouteLayer";
import { SCALE_BAR_TOP, ScaleBar } from "./ScaleBar";
import { Text } from "./Text";

interface RouteMapProps {
  /** For the `overlay` mode, pass `routes.flat()`. */
  route: Route;
  /** Drawn beneath `route`, so that it shows only where `route` has no line. */
  dottedRoute?: Route;
  /**
   * `fit` shows the whole route with start and end dots. `follow` tracks the rider. `overlay` draws
   * many rides as thin lines with no dots.
   */
  mode?: "fit" | "follow" | "overlay";
  /** The rider's position in `follow` mode. Defaults to the route's last point. */
  position?: Coordinate | null;
  /** Set to false for a shared route, whose ends are not the ride's. */
  showEndpoints?: boolean;
  /** Allows panning and zooming. It defaults to true in `follow` mode only. */
  interactive?: boolean;
  topInset?: number;
  bottomInset?: number;
  emptyMessage?: string;
  /** Must give the map a height or a flex. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const FOLLOW_ZOOM = 14;
const FIT_PADDING = 32;
/** Added to the bottom padding, so that a marker stays above the scale bar. */
const SCALE_BAR_INSET = SCALE_BAR_TOP + 2 * ROUTE_MARKERS.start.radius - FIT_PADDING;

function fitCameraToView(route: Route, size: Size, insets: MapInsets): MapCamera | null {
  return fitCamera(route, {
    width: size.width - 2 * FIT_PADDING,
    height: size.height - insets.top - insets.bottom - 2 * FIT_PADDING,
  });
}

/** Draws on map tiles where the phone has them, and otherwise on a grid with a scale bar. */
export function RouteMap({
  route,
  dottedRoute = [],
  mode = "fit",
  position,
  showEndpoints = mode !== "overlay",
  interactive = mode === "follow",
  topInset = 0,
  bottomInset = 0,
  emptyMessage,
  style,
  testID,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const [size, handleLayout] = useLayoutSize();
  const [isPanned, setIsPanned] = useState(false);

  const isFollowing = mode === "follow";
  // Tiles may be missing offline. A live ride keeps its map, so that weak signal causes no flicker.
  const hasTiles = MapView !== null && (isOnline || isFollowing);
  const insets = { top: topInset, bottom: bottomInset + (hasTiles ? 0 : SCALE_BAR_INSET) };
  const segments = useMemo(() => route.filter((segment) => segment.length > 0), [route]);
  const start = segments[0]?.[0];
  const end = position ?? segments.at(-1)?.at(-1);
  const markers: MapMarker[] = [];
  if (start && showEndpoints) {
    markers.push({ kind: "start", coordinate: start });
  }
  if (end && showEndpoints) {
    markers.push({ kind: isFollowing ? "rider" : "end", coordinate: end });
  }
  const layer = {
    segments,
    dottedSegments: dottedRoute,
    markers,
    strokes: mode === "overlay" ? OVERLAID_ROUTE_STROKES : ROUTE_STROKES,
  };

  function renderMap(viewSize: Size, lastPoint: Coordinate): ReactElement | null {
    const camera =
      hasTiles && isFollowing
        ? { center: lastPoint, zoom: FOLLOW_ZOOM }
        : fitCameraToView([...segments, ...dottedRoute, [lastPoint]], viewSize, insets);
    if (!camera) {
      return null;
    }
    if (hasTiles) {
      return (
        <MapView
          {...layer}
          camera={camera}
          insets={insets}
          interactive={interactive}
          isPanned={isPanned}
          onPan={() => setIsPanned(true)}
        />
      );
    }
    const origin = { x: viewSize.width / 2, y: (topInset + viewSize.height - insets.bottom) / 2 };
    return (
      <>
        <DotGrid {...viewSize} />
        <Svg {...viewSize} style={StyleSheet.absoluteFill}>
          <RouteLayer {...layer} project={createProjection(camera, origin)} />
        </Svg>
        <ScaleBar metersPerPoint={calculateMetersPerPoint(camera)} bottomInset={bottomInset} />
      </>
    );
  }

  return (
    <View testID={testID} onLayout={handleLayout} style={[styles.container, style]}>
      {end ? (
        <View
          accessible
          role="img"
          aria-label={t("common.routeMap")}
          style={StyleSheet.absoluteFill}
        >
          {size && renderMap(size, end)}
        </View>
      ) : (
        <>
          {size && <DotGrid {...size} />}
          <View style={[styles.empty, insets]}>
            <Icon name={isFollowing ? "crosshairs-question" : "map-marker-off-outline"} size={28} />
            <Text variant="caption" align="center">
              {emptyMessage ?? t(isFollowing ? "common.findingPosition" : "common.noRoute")}
            </Text>
          </View>
        </>
      )}
      {hasTiles && isPanned && (
        <IconButton
          variant="outlined"
          size={isFollowing ? "glove" : "regular"}
          icon={isFollowing ? "crosshairs-gps" : "fit-to-screen-outline"}
          color="accent"
          label={t(isFollowing ? "common.recenter" : "common.showWholeRoute")}
          onPress={() => setIsPanned(false)}
          style={[styles.recenterButton, { bottom: bottomInset + spacing.lg }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", backgroundColor: colors.map },
  empty: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  recenterButton: { position: "absolute", right: spacing.lg },
});

import { useMemo, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import { colors, radii } from "@/theme/tokens";
import { createProjection, createRoutePath, fitCamera } from "@/utils/mapProjection";
import type { Route } from "@/utils/route";

import { DotGrid } from "./DotGrid";
import { Icon } from "./Icon";

interface RouteThumbnailProps {
  route: Route;
  /** `tile` is a list row's square. `panel` takes its size from `style`, as in a post. */
  variant?: "tile" | "panel";
  /** The side of a tile. */
  size?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const FILL_RATIO = 0.72;

export function RouteThumbnail({
  route,
  variant = "tile",
  size = 52,
  style,
  testID,
}: RouteThumbnailProps): ReactElement {
  const [panelSize, handleLayout] = useLayoutSize();
  const isTile = variant === "tile";
  const { width, height } = panelSize ?? { width: size, height: size };
  const path = useMemo(() => {
    const camera = fitCamera(route, { width: width * FILL_RATIO, height: height * FILL_RATIO });
    return (
      camera && createRoutePath(route, createProjection(camera, { x: width / 2, y: height / 2 }))
    );
  }, [route, width, height]);

  return (
    <View
      testID={testID}
      onLayout={isTile ? undefined : handleLayout}
      style={[styles.container, styles[variant], isTile && { width: size, height: size }, style]}
    >
      {panelSize && <DotGrid {...panelSize} />}
      {path ? (
        <Svg width={width} height={height} style={styles.route}>
          <Path
            d={path}
            fill="none"
            stroke={isTile ? colors.onAccentSurface : colors.accent}
            strokeWidth={isTile ? 2 : 3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="road-variant" size={22} color="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  tile: { borderRadius: radii.control, backgroundColor: colors.accentSurface },
  panel: { backgroundColor: colors.map },
  route: { position: "absolute" },
});

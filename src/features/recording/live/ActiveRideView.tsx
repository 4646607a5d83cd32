import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { RouteMap } from "@/components/RouteMap";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { useRecorderState } from "../RecorderContext";
import { LiveFigures } from "./LiveFigures";
import { RideControls } from "./RideControls";
import { RideNotices } from "./RideNotices";
import { RideStatus } from "./RideStatus";
import { useCloseScreen } from "./useCloseScreen";

function LiveMap({ topInset }: { topInset: number }): ReactElement {
  const segments = useRecorderState((state) => state.segments);
  const position = useRecorderState((state) => state.position);
  return (
    <RouteMap
      mode="follow"
      route={segments}
      position={position}
      topInset={topInset}
      bottomInset={radii.sheet}
      style={styles.map}
    />
  );
}

/** It subscribes to nothing, so a fix renders only the map and the figures. */
export function ActiveRideView(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  // Deactivating rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const headerTop = insets.top + spacing.sm;

  return (
    <View style={styles.screen}>
      <LiveMap topInset={headerTop + sizes.control} />
      <View style={[styles.header, { top: headerTop }]}>
        <IconButton
          variant="outlined"
          icon="chevron-down"
          label={t("recording.minimize")}
          onPress={closeScreen}
          style={styles.minimizeButton}
        />
        <RideStatus />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          <RideNotices />
          <LiveFigures />
        </ScrollView>
        <RideControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1, minHeight: 140, marginBottom: -radii.sheet },
  header: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  minimizeButton: { width: sizes.control, height: sizes.control },
  panel: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  panelContent: { gap: spacing.md, paddingVertical: spacing.lg },
});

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
      <View style={styles.mapArea}>
        <LiveMap topInset={headerTop + sizes.control} />
        <View style={[styles.overlay, { top: headerTop }]}>
          <View style={styles.header}>
            <IconButton
              variant="outlined"
              icon="chevron-down"
              label={t("recording.minimize")}
              onPress={closeScreen}
              style={styles.minimizeButton}
            />
            <RideStatus />
          </View>
          {/* Notices cover the map, so that the figures never move. */}
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.notices}
            contentContainerStyle={styles.noticesContent}
          >
            <RideNotices />
          </ScrollView>
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          <LiveFigures />
        </ScrollView>
        <RideControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1, minHeight: 140 },
  map: { flex: 1, marginBottom: -radii.sheet },
  overlay: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  minimizeButton: { width: sizes.control, height: sizes.control },
  notices: { flexGrow: 0, borderRadius: radii.card },
  noticesContent: { gap: spacing.sm },
  panel: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  panelContent: { paddingVertical: spacing.lg },
});

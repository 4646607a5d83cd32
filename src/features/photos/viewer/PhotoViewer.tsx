import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { FullScreenOverlay } from "@/components/FullScreenOverlay";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { colors, spacing } from "@/theme/tokens";

import type { PhotoEntry } from "../types";
import { UploadNotice } from "../UploadNotice";
import { PhotoPager } from "./PhotoPager";

export interface ViewerAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface PhotoViewerProps {
  /** For the server's photos alone: `photos.map((photo) => ({ photo }))`. */
  entries: readonly PhotoEntry[];
  initialIndex: number;
  onClose: () => void;
  /** Buttons under the current photo. */
  getActions?: (entry: PhotoEntry, index: number) => readonly ViewerAction[];
}

/** Open for as long as it is mounted. */
export function PhotoViewer({
  entries,
  initialIndex,
  onClose,
  getActions,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [viewport, handleLayout] = useLayoutSize();
  const [requestedIndex, setIndex] = useState(initialIndex);
  // The last photo may have been removed.
  const index = Math.min(requestedIndex, entries.length - 1);
  const entry = entries[index];
  const position = t("photos.viewer.position", { number: index + 1, total: entries.length });
  useAnnouncement(entries.length > 1 ? position : null);
  if (!entry) return null;

  return (
    <FullScreenOverlay label={t("photos.viewer.title")} onClose={onClose}>
      <View style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.topBar}>
          <IconButton icon="close" color="text" label={t("common.close")} onPress={onClose} />
          {entries.length > 1 && (
            <View style={styles.pageControls}>
              <IconButton
                icon="chevron-left"
                color="text"
                label={t("photos.viewer.previous")}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Text variant="bodyStrong" tabular aria-label={position}>
                {`${index + 1} / ${entries.length}`}
              </Text>
              <IconButton
                icon="chevron-right"
                color="text"
                label={t("photos.viewer.next")}
                disabled={index === entries.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </View>
          )}
        </View>
        <View style={styles.stage} onLayout={handleLayout} testID="photoStage">
          {viewport && (
            <PhotoPager
              photos={entries.map(({ photo }) => photo)}
              index={index}
              viewport={viewport}
              onIndexChange={setIndex}
            />
          )}
        </View>
        <View style={styles.footer}>
          <UploadNotice entries={[entry]} />
          <View style={styles.actions}>
            {getActions?.(entry, index).map(({ destructive, ...action }) => (
              <Button
                key={action.label}
                {...action}
                variant="neutral"
                size="small"
                color={destructive ? "danger" : "text"}
                style={styles.action}
              />
            ))}
          </View>
        </View>
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.onAccent },
  topBar: { flexDirection: "row", justifyContent: "space-between", padding: spacing.xs },
  pageControls: { flexDirection: "row", alignItems: "center" },
  stage: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
});

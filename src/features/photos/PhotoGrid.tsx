import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, spacing } from "@/theme/tokens";

import { PhotoTile } from "./PhotoTile";
import { TileGrid } from "./TileGrid";
import type { PhotoEntry } from "./types";

interface PhotoGridProps {
  entries: readonly PhotoEntry[];
  /** Blank tiles after the photos, for those that are loading or being compressed. */
  placeholderCount?: number;
  getBadge?: (entry: PhotoEntry, index: number) => string | undefined;
  /** Shown in the add tile, which spans the row while the grid is empty. */
  emptyMessage?: string;
  onPress: (index: number) => void;
  onRemove?: (entry: PhotoEntry) => void;
  /** Shows the add tile. */
  onAdd?: () => void;
}

export function PhotoGrid({
  entries,
  placeholderCount = 0,
  getBadge,
  emptyMessage,
  onPress,
  onRemove,
  onAdd,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const addIcon = <Icon name="camera-plus-outline" size={24} color="accent" />;

  if (onAdd && entries.length + placeholderCount === 0) {
    return (
      <Touchable aria-label={t("photos.add")} onPress={onAdd} style={[styles.add, styles.addRow]}>
        {addIcon}
        <View style={styles.addText}>
          <Text variant="bodyStrong" color="accent">
            {t("photos.add")}
          </Text>
          {emptyMessage ? <Text variant="caption">{emptyMessage}</Text> : null}
        </View>
      </Touchable>
    );
  }
  return (
    // On a small phone, the remove button would reach the centre of a lower tile.
    <TileGrid aspectRatio={onRemove ? 1 : undefined}>
      {entries.map((entry, index) => (
        <PhotoTile
          key={entry.photo.id}
          entry={entry}
          index={index}
          badge={getBadge?.(entry, index)}
          onPress={() => onPress(index)}
          onRemove={onRemove && (() => onRemove(entry))}
        />
      ))}
      {Array.from({ length: placeholderCount }, (_, index) => (
        <View key={index} accessible aria-label={t("common.loading")} style={styles.placeholder} />
      ))}
      {onAdd && (
        <Touchable
          aria-label={t("photos.add")}
          onPress={onAdd}
          style={[styles.add, styles.addTile]}
        >
          {addIcon}
          <Text variant="caption" color="accent" numberOfLines={1}>
            {t("common.add")}
          </Text>
        </Touchable>
      )}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
  },
  add: {
    alignItems: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accentMuted,
    borderRadius: radii.control,
  },
  addRow: { flexDirection: "row", gap: spacing.md, padding: spacing.lg },
  addText: { flex: 1 },
  addTile: { ...StyleSheet.absoluteFill, justifyContent: "center", gap: 2 },
});

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { PhotoGrid } from "@/features/photos/PhotoGrid";
import { PhotoImage } from "@/features/photos/PhotoImage";
import type { ServerPhoto } from "@/features/photos/types";
import { PhotoViewer } from "@/features/photos/viewer/PhotoViewer";
import { radii, spacing } from "@/theme/tokens";

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

/** The cover at the page's width and the other photos as tiles. Each opens the viewer. */
export function PostPhotos({ photos }: { photos: readonly ServerPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [cover] = photos;
  if (!cover) return null;

  const entries = photos.map((photo) => ({ photo }));
  const aspectRatio = Math.min(
    Math.max(cover.width / cover.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  return (
    <View style={styles.column}>
      <Touchable aria-label={t("community.post.viewPhotos")} onPress={() => setViewerIndex(0)}>
        {/* The thumbnail is cached from the feed, so it shows at once and offline. */}
        <PhotoImage photo={cover} style={[styles.cover, { aspectRatio }]} />
        <PhotoImage
          photo={cover}
          size="full"
          transparent
          style={[styles.cover, StyleSheet.absoluteFill]}
        />
      </Touchable>
      {photos.length > 1 && (
        <PhotoGrid entries={entries.slice(1)} onPress={(index) => setViewerIndex(index + 1)} />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          entries={entries}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  cover: { borderRadius: radii.card },
});

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { PhotoImage } from "@/features/photos/PhotoImage";
import type { ServerPhoto } from "@/features/photos/types";
import { PhotoViewer } from "@/features/photos/viewer/PhotoViewer";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { colors, radii, spacing } from "@/theme/tokens";

const SCROLL_THROTTLE_MS = 50;

/** Page-wide photos that swipe sideways. A press opens the viewer. */
export function PhotoGallery({ photos }: { photos: readonly ServerPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      {size && (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
        >
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t("photos.numbered", { number: index + 1 })}
              onPress={() => setViewerIndex(index)}
            >
              {/* The cover's thumbnail is cached from the list, so it shows at once and offline. */}
              <PhotoImage photo={photo} style={size} />
              {index === pageIndex && (
                <PhotoImage photo={photo} size="full" transparent style={StyleSheet.absoluteFill} />
              )}
            </Touchable>
          ))}
        </ScrollView>
      )}
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Text variant="caption" color="text" tabular>
            {`${pageIndex + 1} / ${photos.length}`}
          </Text>
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          entries={photos.map((photo) => ({ photo }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, backgroundColor: colors.cardRaised },
  counter: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { PhotoImage } from "@/features/photos/PhotoImage";
import { colors, radii, spacing } from "@/theme/tokens";

import { PostRouteThumbnail } from "./ride/PostRouteThumbnail";
import type { Post } from "./types";

/** A card's picture strip: the cover photo, with the number of photos, and a shared route. */
export function PostMedia({ post }: { post: Post }): ReactElement | null {
  const [cover] = post.photos;
  const polylines = post.ride?.thumbnailRoute ?? [];
  const hasRoute = polylines.length > 0;
  if (!cover && !hasRoute) return null;
  return (
    <View style={styles.strip}>
      {cover && (
        <View style={styles.cover}>
          <PhotoImage photo={cover} style={StyleSheet.absoluteFill} />
          {post.photos.length > 1 && (
            <View style={styles.count}>
              <Icon name="image-multiple-outline" size={14} color="text" />
              <Text variant="caption" color="text" tabular>
                {post.photos.length}
              </Text>
            </View>
          )}
        </View>
      )}
      {hasRoute && <PostRouteThumbnail polylines={polylines} style={styles.route} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", aspectRatio: 16 / 9, marginBottom: spacing.md },
  cover: { flex: 3 },
  route: { flex: 2 },
  count: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
  },
});

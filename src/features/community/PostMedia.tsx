import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { PhotoImage } from "@/features/photos/PhotoImage";
import { colors, radii, spacing } from "@/theme/tokens";

import type { Post } from "./types";

/** A card's picture strip: the cover photo, with the number of photos when there are more. */
export function PostMedia({ post }: { post: Post }): ReactElement | null {
  const [cover] = post.photos;
  if (!cover) return null;
  return (
    <View style={styles.strip}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", aspectRatio: 16 / 9, marginBottom: spacing.md },
  cover: { flex: 3 },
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

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { PhotoImage } from "@/features/photos/PhotoImage";
import { colors, radii, spacing } from "@/theme/tokens";
import { useDecodedRoute } from "@/features/rides/useDecodedRoute";
import { RouteThumbnail } from "@/components/RouteThumbnail";

import type { Post } from "./types";

const NO_ROUTE: string[] = [];

/** A card's picture strip: the cover photo, with the number of photos, and a shared route. */
export function PostMedia({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const [cover] = post.photos;
  const route = useDecodedRoute(post.ride?.thumbnailRoute ?? NO_ROUTE);
  const hasRoute = route.length > 0;
  if (!cover && !hasRoute) return null;
  return (
    <View style={styles.strip}>
      {cover && (
        <View
          role="img"
          aria-label={t("community.post.photoCount", { count: post.photos.length })}
          style={styles.cover}
        >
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
      {hasRoute && (
        <View role="img" aria-label={t("common.routeMap")} style={styles.route}>
          <RouteThumbnail
            variant="panel"
            route={route}
            style={StyleSheet.absoluteFill}
            testID="post-route"
          />
        </View>
      )}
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

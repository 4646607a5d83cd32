import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme/tokens";

import type { Photo, PhotoSize } from "./types";
import { usePhotoSource } from "./usePhotoSource";

const FADE_DURATION_MS = 120;

interface PhotoImageProps {
  photo: Photo;
  /** Lists and cards use the default; only the viewer and page-wide headers need `full`. */
  size?: PhotoSize;
  contentFit?: ImageContentFit;
  /** Without a label, the image is decorative. */
  label?: string;
  /** No background and no failure icon, so that whatever lies beneath shows until it loads. */
  transparent?: boolean;
  /** Shown under the failure icon. */
  failureMessage?: string;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function PhotoImage({
  photo,
  size = "thumbnail",
  contentFit = "cover",
  label,
  transparent = false,
  failureMessage,
  style,
  testID = `photo-${photo.id}-${size}`,
}: PhotoImageProps): ReactElement {
  const { source, isUnavailable, refreshUrl } = usePhotoSource(photo, size);
  const isOnline = useIsOnline();
  // A new URL or a change of connectivity mounts the image again, which retries it.
  const [failure, setFailure] = useState<{ uri?: string; wasOnline: boolean }>();
  const hasFailed =
    isUnavailable || (failure?.uri === source?.uri && failure?.wasOnline === isOnline);

  function handleError(): void {
    setFailure({ uri: source?.uri, wasOnline: isOnline });
    refreshUrl();
  }

  return (
    <View style={[styles.frame, !transparent && styles.background, style]}>
      {hasFailed && !transparent && <Icon name="image-off-outline" size={24} />}
      {hasFailed && failureMessage ? (
        <Text variant="label" align="center" style={styles.message}>
          {failureMessage}
        </Text>
      ) : null}
      {source && !hasFailed && (
        <Image
          source={source}
          recyclingKey={photo.id}
          contentFit={contentFit}
          cachePolicy={source.cacheKey ? "memory-disk" : "none"}
          // A downscaled image would blur when the viewer zooms in.
          allowDownscaling={size === "thumbnail"}
          transition={FADE_DURATION_MS}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ""}
          draggable={false}
          onError={handleError}
          style={StyleSheet.absoluteFill}
          testID={testID}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  message: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  background: { backgroundColor: colors.cardRaised },
});

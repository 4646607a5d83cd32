import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface AvatarProps {
  /** Without a name, as for a guest or a deleted rider, the avatar shows a silhouette. */
  name?: string | null;
  /** Covers the initial once it has loaded. */
  source?: ImageSource | null;
  size?: number;
}

export function Avatar({ name, source, size = 36 }: AvatarProps): ReactElement {
  const [initial] = name?.trim() ?? "";
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {initial ? (
        <Text
          variant="bodyStrong"
          color="onAccentSurface"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.56} color="onAccentSurface" />
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.cacheKey ?? source.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.accentSurface,
  },
});

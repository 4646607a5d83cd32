import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";

import { PhotoImage } from "./PhotoImage";
import type { Photo } from "./types";

interface PhotoAvatarProps {
  name?: string | null;
  photo?: Photo | null;
  size?: number;
}

/** A rider's photo, over the initial that shows until it loads. */
export function PhotoAvatar({ name, photo, size }: PhotoAvatarProps): ReactElement {
  return (
    <View style={styles.circle}>
      <Avatar name={name} size={size} />
      {photo && <PhotoImage photo={photo} transparent style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: "50%", overflow: "hidden" },
});

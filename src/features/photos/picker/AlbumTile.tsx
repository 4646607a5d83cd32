import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii } from "@/theme/tokens";

import { PhotoImage } from "../PhotoImage";
import type { ServerPhoto } from "../types";

interface AlbumTileProps {
  photo: ServerPhoto;
  label: string;
  /** -1 while the photo is not selected. */
  selectionIndex: number;
  /** The target already has the photo. */
  isAdded: boolean;
  onPress: () => void;
}

export function AlbumTile({
  photo,
  label,
  selectionIndex,
  isAdded,
  onPress,
}: AlbumTileProps): ReactElement {
  const isSelected = selectionIndex >= 0;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected || isAdded}
      disabled={isAdded}
      onPress={onPress}
      style={styles.tile}
    >
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      {isSelected && <View style={styles.outline} />}
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isAdded && <Icon name="check" size={16} color="text" />}
        {isSelected && (
          <Text variant="caption" color="onAccent" allowFontScaling={false} tabular>
            {selectionIndex + 1}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...StyleSheet.absoluteFill, borderRadius: radii.control, overflow: "hidden" },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.control,
  },
  mark: {
    position: "absolute",
    top: 7,
    right: 7,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: 13,
    backgroundColor: colors.scrim,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});

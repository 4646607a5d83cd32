import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

interface BubbleProps {
  text: string;
  isOwn: boolean;
  /** The time or the sending state, beside the bubble. */
  status: ReactNode;
  /** Called on a press and on a long press. Without it the text is selectable. */
  onOpenMenu?: () => void;
}

export function Bubble({ text, isOwn, status, onOpenMenu }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const style = [styles.bubble, isOwn ? styles.own : styles.other];
  const content = (
    <Text color={isOwn ? "onAccentSurface" : "text"} selectable={!onOpenMenu}>
      {text}
    </Text>
  );
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {onOpenMenu ? (
        <Touchable
          accessibilityHint={t("crews.board.messageHint")}
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      <View>{status}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  ownRow: { flexDirection: "row-reverse", marginLeft: spacing.xl },
  bubble: {
    flexShrink: 1,
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: { backgroundColor: colors.accentSurface, borderBottomRightRadius: 3 },
  other: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: 3,
  },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Chip } from "@/components/Chip";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import type { Post, ReactionType } from "./types";
import { hasMark, usePostMarks } from "./usePostMarks";

const REACTIONS: readonly { type: ReactionType; icon: IconName; selectedIcon: IconName }[] = [
  { type: "like", icon: "heart-outline", selectedIcon: "heart" },
  { type: "ride_on", icon: "motorbike", selectedIcon: "motorbike" },
  { type: "helpful", icon: "lightbulb-outline", selectedIcon: "lightbulb-on" },
];

interface PostActionsProps {
  post: Post;
  /** Given in a list. Without it there is room to name each reaction. */
  onOpenComments?: () => void;
}

export function PostActions({ post, onOpenComments }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const { markedPost, toggleMark } = usePostMarks(post);
  const isDisabled = !useIsOnline() || post.moderationState !== "visible";

  return (
    <View style={styles.row}>
      <View style={styles.reactions}>
        {REACTIONS.map(({ type, icon, selectedIcon }) => {
          const count = formatNumber(markedPost.reactionCounts[type]);
          const fullLabel = `${t(`community.reactions.${type}`)} ${count}`;
          const isSelected = hasMark(markedPost, type);
          return (
            <Chip
              key={type}
              icon={isSelected ? selectedIcon : icon}
              label={onOpenComments ? count : fullLabel}
              accessibilityLabel={fullLabel}
              compact={onOpenComments !== undefined}
              selected={isSelected}
              disabled={isDisabled}
              onPress={() => toggleMark(type)}
            />
          );
        })}
      </View>
      {onOpenComments && (
        <View style={styles.trailing}>
          <Touchable
            aria-label={t("community.comments.count", { count: post.commentCount })}
            onPress={onOpenComments}
            style={styles.comments}
          >
            <Icon name="comment-outline" />
            <Text variant="label" color="textSecondary" tabular>
              {formatNumber(post.commentCount)}
            </Text>
          </Touchable>
          <SaveButton post={post} />
        </View>
      )}
    </View>
  );
}

export function SaveButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { markedPost, toggleMark } = usePostMarks(post);
  return (
    <IconButton
      icon={markedPost.isSaved ? "bookmark" : "bookmark-outline"}
      label={t(markedPost.isSaved ? "community.saved.remove" : "community.saved.add")}
      selected={markedPost.isSaved}
      disabled={!useIsOnline()}
      onPress={() => toggleMark("save")}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  reactions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 6 },
  trailing: { flexDirection: "row", marginLeft: "auto" },
  comments: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});

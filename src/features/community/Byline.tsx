import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { AuthorAvatar } from "@/features/moderation/AuthorAvatar";
import type { Author } from "@/features/moderation/queries";
import { sizes } from "@/theme/tokens";
import { joinDetails } from "@/utils/joinDetails";

interface BylineProps {
  author: Author | null;
  /** Joined into the line under the name. Empty values are left out. */
  details: readonly (string | null | false)[];
  avatarSize?: number;
}

/** Opens the author's posts. */
export function Byline({ author, details, avatarSize }: BylineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnRiderPosts = useRoute().name === "RiderPosts";
  const content = (
    <>
      <AuthorAvatar author={author} size={avatarSize} />
      <View style={styles.text}>
        <Text variant="label" color={author ? "text" : "textSecondary"} numberOfLines={1}>
          {author?.nickname ?? t("moderation.deletedRider")}
        </Text>
        <Text variant="caption">{joinDetails(details)}</Text>
      </View>
    </>
  );

  if (!author || isOnRiderPosts) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityHint={t("community.rider.open")}
      onPress={() => navigation.navigate("RiderPosts", { rider: author })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1 },
});

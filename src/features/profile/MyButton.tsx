import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUserQuery } from "@/api/currentUser";
import { Touchable } from "@/components/Touchable";
import { PhotoAvatar } from "@/features/photos/PhotoAvatar";
import { sizes, spacing } from "@/theme/tokens";

export function MyButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUserQuery().data;

  return (
    <Touchable
      aria-label={t("profile.open")}
      onPress={() => navigation.navigate("My")}
      style={styles.button}
    >
      <PhotoAvatar name={user?.nickname} photo={user?.avatar} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
});

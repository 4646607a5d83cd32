import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CurrentUser } from "@/api/currentUser";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { PhotoAvatar } from "@/features/photos/PhotoAvatar";
import { spacing } from "@/theme/tokens";

import { formatPhoneNumber } from "./formatPhoneNumber";

export function ProfileCard({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, avatar, region, email, phoneNumber } = user;

  return (
    <Card glow style={styles.card}>
      <View style={styles.identity}>
        <PhotoAvatar name={nickname} photo={avatar} size={64} />
        <View style={styles.text}>
          <Text variant="title">{nickname}</Text>
          {region && <Text variant="label">{t(`common.regions.${region}`)}</Text>}
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {phoneNumber ? formatPhoneNumber(phoneNumber) : email}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        icon="pencil-outline"
        label={t("profile.edit.title")}
        onPress={() => navigation.navigate("EditProfile")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 14 },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1 },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { spacing } from "@/theme/tokens";

import { PostRouteMap } from "./PostRouteMap";
import { PublicFigures } from "./PublicFigures";
import type { PostRide } from "./queries";

interface PostRideCardProps {
  postId: string;
  ride: PostRide;
}

/** A shared ride on Post Detail. */
export function PostRideCard({ postId, ride }: PostRideCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (ride.distanceKm === null) return null;
  const hasRoute = ride.thumbnailRoute.length > 0;

  return (
    <Card padded={false}>
      {hasRoute && (
        <View>
          <PostRouteMap postId={postId} thumbnailRoute={ride.thumbnailRoute} style={styles.map} />
          <IconButton
            variant="outlined"
            icon="arrow-expand"
            label={t("rides.detail.openMap")}
            onPress={() => navigation.navigate("PostMap", { postId })}
            style={styles.expandButton}
          />
        </View>
      )}
      <View style={styles.content}>
        <PublicFigures figures={ride} size="medium" />
        <Notice
          plain
          icon="shield-check-outline"
          message={t(hasRoute ? "sharing.post.routeNote" : "sharing.post.figuresNote")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  expandButton: { position: "absolute", right: spacing.md, bottom: spacing.md },
  content: { gap: spacing.sm, padding: spacing.md },
});

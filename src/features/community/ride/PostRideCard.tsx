import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { RouteMap } from "@/components/RouteMap";
import { useDecodedRoute } from "@/features/rides/useDecodedRoute";
import { spacing } from "@/theme/tokens";

import { PublicFigures } from "./PublicFigures";
import { usePostRouteQuery, type PostRide } from "./queries";

interface PostRideProps {
  postId: string;
  ride: PostRide;
}

/** A shared ride on Post Detail. */
export function PostRideCard({ postId, ride }: PostRideProps): ReactElement | null {
  const { t } = useTranslation();
  if (ride.distanceKm === null) return null;
  const hasRoute = ride.thumbnailRoute.length > 0;

  return (
    <Card padded={false}>
      {hasRoute && <PostRouteMap postId={postId} ride={ride} />}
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

/** Draws the thumbnail's route until the full one arrives. */
function PostRouteMap({ postId, ride }: PostRideProps): ReactElement {
  const { data } = usePostRouteQuery(postId, ride);
  const route = useDecodedRoute(data?.route ?? ride.thumbnailRoute);
  return (
    <RouteMap route={route} showEndpoints={false} style={styles.map} testID="post-route-map" />
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  content: { gap: spacing.sm, padding: spacing.md },
});

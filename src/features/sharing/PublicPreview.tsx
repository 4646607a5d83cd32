import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { RouteMap } from "@/components/RouteMap";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { PublicFigures } from "@/features/community/ride/PublicFigures";
import type { RideDetail } from "@/features/rides/types";
import { useDecodedRoute } from "@/features/rides/useDecodedRoute";
import { colors, radii, spacing } from "@/theme/tokens";

import type { SharePreview } from "./queries";

const MAP_HEIGHT = 196;

interface PublicPreviewProps {
  ride: RideDetail;
  query: UseQueryResult<SharePreview>;
  isRouteShown: boolean;
}

/** What the server would publish. The dotted line is drawn from the rider's own route. */
export function PublicPreview({
  ride,
  query,
  isRouteShown,
}: PublicPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const preview = query.data;

  if (preview === undefined) {
    // The form shows the offline notice.
    if (query.fetchStatus === "paused") return null;
    if (query.isError && !query.isFetching) {
      const action = { label: t("common.retry"), onPress: () => void query.refetch() };
      return <Notice tone="danger" message={t("sharing.preview.failed")} action={action} />;
    }
    return (
      <View style={[styles.frame, styles.loading]}>
        <Spinner />
        <Text variant="caption" style={styles.loadingText}>
          {t("sharing.preview.loading")}
        </Text>
      </View>
    );
  }
  if (preview.route.length === 0) {
    return (
      <Notice
        icon="map-marker-off-outline"
        tone={isRouteShown ? "warning" : "info"}
        title={t("sharing.preview.tooShortTitle")}
        message={t("sharing.preview.tooShort")}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        {isRouteShown && <PreviewMap ride={ride} preview={preview} />}
        <PublicFigures figures={preview} style={styles.figures} />
      </View>
      <Notice
        plain
        tone="success"
        icon="shield-check-outline"
        message={t(isRouteShown ? "sharing.preview.routeOn" : "sharing.preview.routeOff")}
      />
    </>
  );
}

function PreviewMap({ ride, preview }: { ride: RideDetail; preview: SharePreview }): ReactElement {
  return (
    <RouteMap
      route={useDecodedRoute(preview.route)}
      dottedRoute={useDecodedRoute(ride.route ?? ride.thumbnailRoute)}
      showEndpoints={false}
      style={styles.map}
      testID="share-preview-map"
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  loading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md,
  },
  loadingText: { flex: 1 },
  map: { height: MAP_HEIGHT },
  figures: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

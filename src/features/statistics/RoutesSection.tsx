import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { RouteMap } from "@/components/RouteMap";
import { SectionHeading } from "@/components/SectionHeading";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import type { Scope } from "./snapshot";
import { usePeriodRoutes } from "./usePeriodRoutes";

const MAP_HEIGHT = 260;

interface Props {
  scope: Scope;
  totalRideCount: number;
}

export function RoutesSection({ scope, totalRideCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { route, rideCount, query } = usePeriodRoutes(scope);

  function renderShortfall(): ReactElement {
    const counts = { shown: formatNumber(rideCount), total: formatNumber(totalRideCount) };
    if (query.isPaused) {
      return (
        <Notice plain icon="cloud-off-outline" message={t("statistics.map.offline", counts)} />
      );
    }
    if (!query.isError) return <Notice plain message={t("statistics.map.limited", counts)} />;
    return (
      <Notice
        tone="danger"
        message={t("statistics.map.failed", counts)}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t("statistics.map.title")} />
      {query.isLoading ? (
        <Skeleton height={MAP_HEIGHT} />
      ) : (
        <Card padded={false}>
          <RouteMap mode="overlay" route={route} style={styles.map} testID="statistics-map" />
          {route.length > 0 && (
            <IconButton
              variant="outlined"
              icon="arrow-expand"
              label={t("rides.detail.openMap")}
              onPress={() => navigation.navigate("StatisticsMap", { scope })}
              style={styles.button}
            />
          )}
        </Card>
      )}
      {!query.isFetching && rideCount < totalRideCount && renderShortfall()}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  button: { position: "absolute", right: spacing.md, bottom: spacing.md },
});

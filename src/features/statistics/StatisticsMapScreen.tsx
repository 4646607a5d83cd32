import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RouteMap } from "@/components/RouteMap";
import { Screen } from "@/components/Screen";

import type { Scope } from "./snapshot";
import { usePeriodRoutes } from "./usePeriodRoutes";
import { usePeriodTitle } from "./usePeriodTitle";

export function StatisticsMapScreen({ scope }: { scope: Scope }): ReactElement {
  const { t } = useTranslation();
  const { route, rideCount } = usePeriodRoutes(scope);

  return (
    <Screen
      title={usePeriodTitle(scope.period)}
      subtitle={t("statistics.rideCount", { count: rideCount })}
      backIcon="close"
      scrollable={false}
    >
      <RouteMap mode="overlay" interactive route={route} style={styles.map} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Scope } from "@/features/statistics/snapshot";
import { StatisticsMapScreen } from "@/features/statistics/StatisticsMapScreen";
import { StatisticsScreen } from "@/features/statistics/StatisticsScreen";

function StatisticsMapRoute({ route }: StaticScreenProps<{ scope: Scope }>): ReactElement {
  return <StatisticsMapScreen scope={route.params.scope} />;
}

export const statisticsScreens = {
  Statistics: StatisticsScreen,
  StatisticsMap: { screen: StatisticsMapRoute },
};

import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";

import { Icon, type IconName } from "@/components/Icon";
import { TabBar } from "@/components/TabBar";
import { ActiveRideBar } from "@/features/recording/ActiveRideBar";
import { i18n } from "@/locales/i18n";

import { CommunityRoute } from "./routes/community";
import { CrewsRoute } from "./routes/crews";
import { GarageRoute } from "./routes/garage";
import { HomeRoute } from "./routes/home";
import { MarketRoute } from "./routes/market";

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? "accent" : "textSecondary"} />
    ),
  };
}

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} accessory={<ActiveRideBar />} />,
  screens: {
    Home: {
      screen: HomeRoute,
      options: () => createTabOptions(i18n.t("home.tab"), "home-variant-outline"),
    },
    Garage: {
      screen: GarageRoute,
      options: () => createTabOptions(i18n.t("garage.title"), "garage-variant"),
    },
    Community: {
      screen: CommunityRoute,
      options: () => createTabOptions(i18n.t("community.title"), "forum-outline"),
    },
    Crews: {
      screen: CrewsRoute,
      options: () => createTabOptions(i18n.t("crews.title"), "account-group-outline"),
    },
    Market: {
      screen: MarketRoute,
      options: () => createTabOptions(i18n.t("market.title"), "tag-outline"),
    },
  },
});

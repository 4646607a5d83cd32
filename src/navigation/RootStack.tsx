import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useAccountId } from "@/api/ApiContext";
import { UiProvider } from "@/components/UiProvider";
import { takePendingAction } from "@/hooks/useRequireAccount";

import { MainTabs } from "./MainTabs";
import { authScreens, signedOutScreens } from "./routes/auth";
import { catalogScreens } from "./routes/catalog";
import { communityScreens } from "./routes/community";
import { crewsScreens } from "./routes/crews";
import { exportsScreens } from "./routes/exports";
import { garageScreens } from "./routes/garage";
import { maintenanceScreens } from "./routes/maintenance";
import { marketScreens } from "./routes/market";
import { moderationScreens } from "./routes/moderation";
import { profileScreens } from "./routes/profile";
import { recordingScreens } from "./routes/recording";
import { ridesScreens } from "./routes/rides";
import { statisticsScreens } from "./routes/statistics";

function useIsSignedOut(): boolean {
  return useAccountId() === null;
}

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <UiProvider>{children}</UiProvider>,
  screenOptions: { headerShown: false },
  screenListeners: ({ route }) => ({
    // A guest who closes Sign-in gives up the action that opened it.
    beforeRemove: () => route.name === "SignIn" && takePendingAction(),
  }),
  screens: {
    Tabs: MainTabs,
    ...authScreens,
    ...catalogScreens,
    ...communityScreens,
    ...crewsScreens,
    ...exportsScreens,
    ...garageScreens,
    ...maintenanceScreens,
    ...marketScreens,
    ...moderationScreens,
    ...profileScreens,
    ...recordingScreens,
    ...ridesScreens,
    ...statisticsScreens,
  },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutScreens },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

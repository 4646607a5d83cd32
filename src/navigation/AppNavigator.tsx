import { createStaticNavigation, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import { useAccountId, useSession } from "@/api/ApiContext";
import { useRecorder } from "@/features/recording/RecorderContext";
import { WidgetSync } from "@/features/widget/WidgetSync";
import { takePendingAction } from "@/hooks/useRequireAccount";
import { useServices } from "@/services/ServicesContext";
import { navigationTheme } from "@/theme/navigationTheme";

import { openLink } from "./openLink";
import { RootStack, type RootStackParamList } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);
const SIGNED_OUT_STATE = { index: 1, routes: [{ name: "Tabs" }, { name: "SignIn" }] };

export function AppNavigator(): ReactElement {
  const session = useSession();
  // Leaving an account remounts every screen, so that none keeps that account's state.
  const [signOutCount, setSignOutCount] = useState(0);

  useEffect(
    () =>
      session.subscribeToAccount((_, previousAccountId) => {
        if (previousAccountId) setSignOutCount((count) => count + 1);
      }),
    [session],
  );

  return <AccountNavigator key={signOutCount} />;
}

function AccountNavigator(): ReactElement {
  const session = useSession();
  const accountId = useAccountId();
  const recorder = useRecorder();
  const { subscribeToLinks } = useServices();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  // The `linking` prop cannot wait for a sign-in, and replays the launch link after a remount.
  useEffect(() => {
    if (isReady) return subscribeToLinks((url) => openLink(url, { navigation, session, recorder }));
  }, [isReady, subscribeToLinks, navigation, session, recorder]);

  function handleStateChange(): void {
    // The first state after a sign-in is the one without the sign-in screens.
    if (accountId) takePendingAction()?.();
  }

  return (
    <>
      <WidgetSync />
      <Navigation
        ref={navigation}
        theme={navigationTheme}
        initialState={accountId ? undefined : SIGNED_OUT_STATE}
        onStateChange={handleStateChange}
        onReady={() => setIsReady(true)}
      />
    </>
  );
}

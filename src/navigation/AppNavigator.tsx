import { createStaticNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import { useAccountId, useSession } from "@/api/ApiContext";
import { takePendingAction } from "@/hooks/useRequireAccount";
import { navigationTheme } from "@/theme/navigationTheme";

import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);
const SIGNED_OUT_STATE = { index: 1, routes: [{ name: "Tabs" }, { name: "SignIn" }] };

export function AppNavigator(): ReactElement {
  const session = useSession();
  const accountId = useAccountId();
  // Leaving an account remounts every screen, so that none keeps that account's state.
  const [signOutCount, setSignOutCount] = useState(0);

  useEffect(
    () =>
      session.subscribeToAccount((_, previousAccountId) => {
        if (previousAccountId) setSignOutCount((count) => count + 1);
      }),
    [session],
  );

  function handleStateChange(): void {
    // The first state after a sign-in is the one without the sign-in screens.
    if (accountId) takePendingAction()?.();
  }

  return (
    <Navigation
      key={signOutCount}
      theme={navigationTheme}
      initialState={accountId ? undefined : SIGNED_OUT_STATE}
      onStateChange={handleStateChange}
    />
  );
}

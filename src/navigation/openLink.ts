import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { Keyboard } from "react-native";

import type { Session } from "@/api/session";
import type { Recorder } from "@/features/recording/Recorder";
import { parseRideUrl } from "@/features/widget/rideLink";
import { setPendingAction } from "@/hooks/useRequireAccount";

import type { RootStackParamList } from "./RootStack";

interface LinkDependencies {
  navigation: NavigationContainerRef<RootStackParamList>;
  session: Session;
  recorder: Recorder;
}

/** Opens Ride (live) over the current screen, after Sign-in for a guest. Ignores other links. */
export function openLink(url: string, { navigation, session, recorder }: LinkDependencies): void {
  const params = parseRideUrl(url);
  if (!params) return;

  const openLiveRide = (): void => {
    Keyboard.dismiss();
    const isLiveRideOpen = navigation.getCurrentRoute()?.name === "LiveRide";
    if (isLiveRideOpen && !recorder.store.getState().ride) {
      // The rider may have picked another vehicle since the same link opened the screen.
      navigation.dispatch(StackActions.replace("LiveRide", params));
    } else {
      // `pop` returns to a live screen lower in the stack. A form above it asks before it closes.
      navigation.navigate("LiveRide", params, { pop: true });
    }
  };

  if (session.getAccountId()) return openLiveRide();
  setPendingAction(openLiveRide);
  const isSigningIn = navigation.getRootState()?.routes.some(({ name }) => name === "SignIn");
  if (!isSigningIn) navigation.navigate("SignIn");
}

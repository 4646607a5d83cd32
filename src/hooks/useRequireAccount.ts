import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useSession } from "@/api/ApiContext";

let pendingAction: (() => void) | null = null;

/** Runs `action` after the next sign-in, unless the guest closes Sign-in first. */
export function setPendingAction(action: () => void): void {
  pendingAction = action;
}

/** Returns and forgets the action that is waiting for sign-in. */
export function takePendingAction(): (() => void) | null {
  const action = pendingAction;
  pendingAction = null;
  return action;
}

/**
 * Returns a function that runs `action` at once for a rider. For a guest it opens Sign-in, and runs
 * `action` after a successful sign-in.
 */
export function useRequireAccount(): (action: () => void) => void {
  const navigation = useNavigation();
  const session = useSession();

  return useCallback(
    (action) => {
      if (session.getAccountId()) return action();
      setPendingAction(action);
      navigation.navigate("SignIn");
    },
    [navigation, session],
  );
}

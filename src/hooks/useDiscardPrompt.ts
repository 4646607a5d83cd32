import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useDiscardConfirmation } from "./useDiscardConfirmation";

interface DiscardPrompt {
  /** Call it after a successful save and before navigating, to leave without the question. */
  allowLeave: () => void;
}

/** Asks before the screen is removed while `isDirty` is true. */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
  return { allowLeave };
}

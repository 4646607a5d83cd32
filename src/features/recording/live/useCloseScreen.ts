import { StackActions, useNavigation } from "@react-navigation/native";

/** A link can open the live screen with no screen below it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace("Tabs"));
  };
}

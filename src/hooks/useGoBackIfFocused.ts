import { useNavigation } from "@react-navigation/native";

/**
 * Returns a function that closes the screen after a request. The rider may have left meanwhile, and
 * `navigation.goBack()` alone would then close whichever screen is in front.
 */
export function useGoBackIfFocused(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

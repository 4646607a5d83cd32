import type { TextInputProps } from "react-native";

/** For an input whose return key focuses the next one, with the keyboard kept open. */
export const NEXT_INPUT_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
} as const satisfies TextInputProps;

import type { TextInputProps } from "react-native";

export const EMAIL_INPUT_PROPS = {
  placeholder: "you@example.com",
  inputMode: "email",
  autoComplete: "email",
  // iOS pairs a saved password with the field whose content type is `username`.
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
} as const satisfies TextInputProps;

/** For an input whose return key focuses the next one, with the keyboard kept open. */
export const NEXT_INPUT_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
} as const satisfies TextInputProps;

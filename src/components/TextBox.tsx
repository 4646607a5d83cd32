import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { colors, DISABLED_OPACITY, spacing } from "@/theme/tokens";

import { fieldBoxStyles } from "./Field";

/** There is no `maxLength`: truncating text breaks the composition of Korean syllables. */
export interface TextBoxProps extends Omit<TextInputProps, "maxLength"> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** An outlined input with no visible label, as in a composer. Give it an `aria-label`. */
export function TextBox({
  leading,
  trailing,
  invalid = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const enclosingSheet = useBottomSheetInternal(true);

  return (
    <View
      style={[
        fieldBoxStyles.box,
        isFocused && fieldBoxStyles.focused,
        invalid && fieldBoxStyles.invalid,
        inputProps.editable === false && styles.disabled,
        containerStyle,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        {...inputProps}
        style={[styles.input, style]}
        onFocus={(event) => {
          // A sheet follows the keyboard only after it is told which input has the focus.

          enclosingSheet?.animatedKeyboardState.set((state) => ({
            ...state,
            target: event.nativeEvent.target,
          }));
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/theme/tokens";
import { countCharacters } from "@/utils/createTextSchema";

import { Field } from "./Field";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextBox, type TextBoxProps } from "./TextBox";

export interface LabeledInputProps extends Omit<
  TextBoxProps,
  "style" | "containerStyle" | "invalid" | "trailing"
> {
  label: string;
  hint?: string;
  /** Translated text. */
  error?: string;
  unit?: string;
  /** Shows a character count near the limit. It never truncates: the form's schema enforces it. */
  characterLimit?: number;
  /** A lower multiline box, for a sheet. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const COUNTER_THRESHOLD = 0.8;

/** `secureTextEntry` adds a button that reveals the password. */
export function LabeledInput({
  label,
  hint,
  error,
  unit,
  characterLimit = Infinity,
  compact = false,
  secureTextEntry = false,
  style,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? "");

  const counter = characterCount >= characterLimit * COUNTER_THRESHOLD && (
    <Text
      variant="caption"
      tabular
      color={characterCount > characterLimit ? "danger" : "textSecondary"}
    >
      {characterCount} / {characterLimit}
    </Text>
  );
  const trailing = (
    <>
      {unit ? (
        <Text variant="label" color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </>
  );

  return (
    <Field label={label} hint={hint} error={error} accessory={counter} style={style}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
        {...inputProps}
        secureTextEntry={secureTextEntry && !isRevealed}
        invalid={Boolean(error)}
        trailing={trailing}
        style={inputProps.multiline && [styles.multiline, compact && styles.compact]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { marginLeft: spacing.sm },
  revealButton: { marginRight: -10 },
  multiline: { minHeight: 120, maxHeight: 240, lineHeight: 22 },
  compact: { minHeight: 68, maxHeight: 134 },
});

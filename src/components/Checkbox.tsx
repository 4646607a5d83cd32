import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "@/theme/tokens";

import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

export function Checkbox({
  label,
  value,
  onChange,
  hint,
  error,
  disabled,
}: CheckboxProps): ReactElement {
  const uncheckedColor = error ? "danger" : "textSecondary";
  return (
    <Field hint={hint} error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={value ? "accent" : uncheckedColor}
        />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: sizes.touchTarget },
  label: { flex: 1 },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

import { Field, fieldBoxStyles, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface PickerButtonProps extends Pick<FieldProps, "hint" | "error" | "style"> {
  label: string;
  /** The chosen value as text. */
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that looks like an input and opens a picker: a sheet, a screen or a date dialog. */
export function PickerButton({
  valueLabel,
  placeholder,
  icon = "chevron-down",
  disabled,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueLabel}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        disabled={disabled}
        onPress={onPress}
        style={[fieldBoxStyles.box, Boolean(fieldProps.error) && fieldBoxStyles.invalid]}
      >
        <Text color={valueLabel ? "text" : "textSecondary"} style={styles.value}>
          {valueLabel ?? placeholder ?? t("common.select")}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm, fontSize: 16 },
});

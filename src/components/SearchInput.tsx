import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextBox, type TextBoxProps } from "./TextBox";

interface SearchInputProps extends Omit<TextBoxProps, "style" | "leading" | "trailing"> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the input's accessible name. */
  placeholder: string;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      style={styles.input}
      leading={<Icon name="magnify" />}
      trailing={
        props.value ? (
          <IconButton
            icon="close"
            label={t("common.clear")}
            onPress={() => props.onChangeText("")}
            style={styles.clearButton}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { marginLeft: spacing.sm },
  clearButton: { marginRight: -10 },
});

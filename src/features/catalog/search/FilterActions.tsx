import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { spacing } from "@/theme/tokens";

interface FilterActionsProps {
  applyLabel: string;
  onApply: () => void;
  onReset: () => void;
}

/** The footer of a filter sheet. */
export function FilterActions({ applyLabel, onApply, onReset }: FilterActionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Button variant="neutral" label={t("common.reset")} onPress={onReset} />
      <Button variant="filled" label={applyLabel} onPress={onApply} style={styles.applyButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  applyButton: { flex: 1 },
});

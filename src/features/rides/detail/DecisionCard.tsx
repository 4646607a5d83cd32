import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

interface Props {
  tone: "accent" | "danger";
  icon: IconName;
  title: string;
  message: string;
  decline: ButtonProps;
  accept: ButtonProps;
}

export function DecisionCard({ tone, icon, title, message, decline, accept }: Props): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button {...decline} variant="neutral" size="small" style={styles.button} />
        <Button {...accept} size="small" style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", gap: 10 },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});

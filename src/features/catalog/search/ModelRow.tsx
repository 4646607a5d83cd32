import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useFormat } from "@/hooks/useFormat";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { radii, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import { formatBrand } from "../formatBrand";
import { ModelImage } from "../ModelImage";
import type { CatalogModel } from "../queries";

interface ModelRowProps {
  model: CatalogModel;
  onPress: () => void;
  /** IconButtons. They are beside the pressable area, so that screen readers reach them. */
  actions?: ReactNode;
}

export function ModelRow({ model, onPress, actions }: ModelRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();
  const brand = formatBrand(model.brand, model.brandKo, i18n.language);
  const figures = [`${formatNumber(model.displacementCc)} cc`, String(model.year)];
  const details = isNarrow ? `${brand}\n${joinDetails(figures)}` : joinDetails([brand, ...figures]);

  return (
    <Card padded={false} style={styles.card} testID="model-row">
      <Touchable onPress={onPress} style={styles.content}>
        <ModelImage model={model} style={[styles.image, isNarrow && styles.narrowImage]} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{model.name}</Text>
          <Text variant="caption">{details}</Text>
          {model.refPriceKrw === null ? (
            <Text variant="caption">{t("catalog.noPrice")}</Text>
          ) : (
            <Text variant="label" tabular>
              {format.price(model.refPriceKrw)}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={[styles.actions, isNarrow && styles.narrowActions]}>{actions}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  image: { width: 80, height: 60, borderRadius: radii.control },
  narrowImage: { width: 60, height: 48 },
  text: { flex: 1 },
  actions: { flexDirection: "row", minWidth: spacing.md },
  narrowActions: { flexDirection: "column" },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { spacing } from "@/theme/tokens";

import type { CatalogModel } from "./queries";

interface PriceCardProps {
  model: CatalogModel;
  /** `medium` suits a screen whose main figure is another price. */
  size?: "medium" | "large";
}

export function PriceCard({ model, size = "large" }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card style={styles.price}>
      <Text variant="overline">{t("catalog.specs.refPriceKrw")}</Text>
      {model.refPriceKrw === null ? (
        <Text variant="heading" color="textSecondary">
          {t("catalog.noPrice")}
        </Text>
      ) : (
        <Figure size={isNarrow ? "medium" : size} value={format.price(model.refPriceKrw)} />
      )}
      <Notice
        plain
        message={t(model.refPriceKrw === null ? "catalog.noPriceNotice" : "catalog.priceNotice")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { gap: spacing.xs },
});

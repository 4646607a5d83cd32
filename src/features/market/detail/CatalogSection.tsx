import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Notice } from "@/components/Notice";
import { SectionHeading } from "@/components/SectionHeading";
import type { CatalogModel } from "@/features/catalog/queries";
import { SpecsCard } from "@/features/catalog/SpecsCard";
import { useOpenModel } from "@/features/catalog/useOpenModel";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

/** The heading names the catalogue's model year, which can differ from the bike's. */
export function CatalogSection({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openModel = useOpenModel();
  const priceProps =
    model.refPriceKrw === null
      ? ({ value: t("catalog.noPrice"), color: "textSecondary", size: "small" } as const)
      : { value: format.price(model.refPriceKrw) };

  return (
    <>
      <SectionHeading title={t("market.detail.catalog", { year: model.year })} />
      <SpecsCard model={model} />
      <Card style={styles.price}>
        <Figure label={t("catalog.specs.refPriceKrw")} {...priceProps} />
        <Notice
          plain
          message={t(model.refPriceKrw === null ? "catalog.noPriceNotice" : "catalog.priceNotice")}
        />
      </Card>
      <Button
        variant="neutral"
        label={t("market.detail.openModel")}
        onPress={() => openModel(model)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  price: { gap: spacing.xs },
});

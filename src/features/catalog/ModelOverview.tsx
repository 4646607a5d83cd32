import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SectionHeading } from "@/components/SectionHeading";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

import { formatBrand } from "./formatBrand";
import { ModelImage } from "./ModelImage";
import { PriceCard } from "./PriceCard";
import type { CatalogModel } from "./queries";
import { LICENCE_BOUNDARY_CC } from "./specs";
import { SpecsCard } from "./SpecsCard";

export function ModelOverview({ model }: { model: CatalogModel }): ReactElement {
  const { t, i18n } = useTranslation();
  const licence = model.displacementCc <= LICENCE_BOUNDARY_CC ? "moped" : "motorcycle";

  return (
    <>
      <Card padded={false} style={styles.hero}>
        <ModelImage model={model} backdrop style={styles.image} />
        <View style={styles.identity}>
          <View>
            <Text variant="caption">{formatBrand(model.brand, model.brandKo, i18n.language)}</Text>
            <Text variant="title">{model.name}</Text>
          </View>
          <View style={styles.tags}>
            <Tag label={t("catalog.modelYear", { year: model.year })} />
            <Tag label={t(`common.motorcycleCategories.${model.category}`)} />
            <Tag
              tone="accent"
              icon="card-account-details-outline"
              label={t(`catalog.detail.licences.${licence}`)}
            />
          </View>
        </View>
      </Card>

      <PriceCard model={model} />

      <SectionHeading title={t("catalog.detail.specs")} />
      <SpecsCard model={model} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: "hidden" },
  image: { width: "100%", aspectRatio: 2, borderRadius: 0 },
  identity: { padding: spacing.md, gap: spacing.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

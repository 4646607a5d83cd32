import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ModelImage } from "@/features/catalog/ModelImage";
import type { CatalogModel } from "@/features/catalog/queries";
import { radii } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

/** Replaces the fields that the catalogue fills in. */
export function LinkedModelCard({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const category = t(`common.motorcycleCategories.${model.category}`);

  return (
    <Card>
      <ListRow
        leading={<ModelImage model={model} style={styles.image} />}
        title={`${model.brand} ${model.name}`}
        subtitle={`${category} · ${formatNumber(model.displacementCc)} ${t("common.units.cc")}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: 84, height: 62, borderRadius: radii.control },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { radii } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import { formatModelName } from "./formatModelName";
import { ModelImage } from "./ModelImage";
import type { CatalogModel } from "./queries";

/** Replaces the fields that the catalogue fills in. */
export function LinkedModelCard({ model }: { model: CatalogModel }): ReactElement {
  const { t, i18n } = useTranslation();
  const category = t(`common.motorcycleCategories.${model.category}`);
  const displacement = `${formatNumber(model.displacementCc)} ${t("common.units.cc")}`;

  return (
    <Card>
      <ListRow
        leading={<ModelImage model={model} style={styles.image} />}
        title={formatModelName(model, i18n.language)}
        subtitle={joinDetails([category, displacement])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: 84, height: 62, borderRadius: radii.control },
});

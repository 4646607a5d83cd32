import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useComparedModels, useCompareStore } from "@/features/catalog/compare/CompareContext";
import { MAX_COMPARED_MODELS, MIN_COMPARED_MODELS } from "@/features/catalog/compare/compareStore";
import { OpenCompareButton } from "@/features/catalog/compare/OpenCompareButton";
import type { CatalogModel } from "@/features/catalog/queries";

/** Opens Compare. While Compare is empty and all `models` fit in it, one press compares them. */
export function CompareFooter({ models }: { models: CatalogModel[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const compareStore = useCompareStore();
  const isCompareEmpty = useComparedModels().length === 0;
  const count = models.length;

  function compareAllModels(): void {
    models.forEach((model) => compareStore.getState().addModel(model));
    navigation.navigate("Compare");
  }

  if (isCompareEmpty && count >= MIN_COMPARED_MODELS && count <= MAX_COMPARED_MODELS) {
    return (
      <Button
        variant="filled"
        icon="compare-horizontal"
        label={t("garage.interested.compareAll", { modelCount: count })}
        onPress={compareAllModels}
      />
    );
  }
  return <OpenCompareButton />;
}

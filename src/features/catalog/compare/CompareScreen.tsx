import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";
import { spacing } from "@/theme/tokens";

import { useModelsQuery, type CatalogModel } from "../queries";
import { useModelPicker } from "../useModelPicker";
import { useComparedModels, useCompareStore, useShowCompareLimit } from "./CompareContext";
import { ComparedModelCard } from "./ComparedModelCard";
import { MAX_COMPARED_MODELS, MIN_COMPARED_MODELS } from "./compareStore";
import { CompareTable } from "./CompareTable";

const MIN_WIDE_COLUMN_WIDTH = 110;

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const confirm = useConfirmation();
  const openModelPicker = useModelPicker();
  const showCompareLimit = useShowCompareLimit();
  const { addModel, clearModels, refreshModels } = useCompareStore().getState();
  const models = useComparedModels();
  const { data: currentModels, isStale } = useModelsQuery(models.map(({ id }) => id));

  useEffect(() => {
    // A stale response may be older than the stored copies.
    if (currentModels && !isStale) refreshModels(currentModels);
  }, [currentModels, isStale, refreshModels]);

  function addPickedModel(model: CatalogModel): void {
    if (models.some(({ id }) => id === model.id)) {
      showToast(t("catalog.compare.duplicate", { name: model.name }), "info");
    }
    addModel(model);
  }

  function pickModel(): void {
    if (models.length >= MAX_COMPARED_MODELS) return showCompareLimit();
    openModelPicker({ onPick: addPickedModel });
  }

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("catalog.compare.clearTitle"),
      confirmLabel: t("catalog.compare.clear"),
      destructive: true,
    });
    if (isConfirmed) clearModels();
  }

  return (
    <Screen
      title={t("catalog.compare.title")}
      subtitle={t("catalog.compare.subtitle", {
        modelCount: models.length,
        max: MAX_COMPARED_MODELS,
      })}
      actions={<IconButton icon="plus" label={t("catalog.compare.pick")} onPress={pickModel} />}
      header={
        models.length > 0 && (
          <View style={styles.cards}>
            {models.map((model) => (
              <ComparedModelCard
                key={model.id}
                model={model}
                isNarrow={width / models.length < MIN_WIDE_COLUMN_WIDTH}
              />
            ))}
          </View>
        )
      }
    >
      {models.length < MIN_COMPARED_MODELS ? (
        <EmptyView
          icon="compare-horizontal"
          title={t(models.length ? "catalog.compare.singleTitle" : "catalog.compare.emptyTitle")}
          message={t("catalog.compare.emptyMessage", {
            min: MIN_COMPARED_MODELS,
            max: MAX_COMPARED_MODELS,
          })}
          action={{ label: t("catalog.picker.title"), icon: "magnify", onPress: pickModel }}
        />
      ) : (
        <>
          <CompareTable models={models} />
          <Notice plain message={t("catalog.priceNotice")} />
          <Notice plain icon="chart-bar" message={t("catalog.compare.legend")} />
          <Button
            variant="text"
            label={t("catalog.compare.clear")}
            onPress={() => void confirmAndClear()}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: 6, paddingBottom: spacing.xs },
});

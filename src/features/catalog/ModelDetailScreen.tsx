import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isNotFoundError } from "@/api/errors";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { spacing } from "@/theme/tokens";

import { useCompareToggle } from "./compare/CompareContext";
import { CompareToggle } from "./compare/CompareToggle";
import { OpenCompareButton } from "./compare/OpenCompareButton";
import { ModelLinks } from "./ModelLinks";
import { ModelOverview } from "./ModelOverview";
import { useModelQuery, type CatalogModel } from "./queries";

interface ModelDetailScreenProps {
  modelId: string;
  /** An IconButton for the top bar. */
  renderModelAction?: (model: CatalogModel) => ReactNode;
}

export function ModelDetailScreen({
  modelId,
  renderModelAction,
}: ModelDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useModelQuery(modelId);
  const model = isNotFoundError(query.error) ? undefined : query.data;

  return (
    <Screen
      title={model?.name ?? t("catalog.detail.title")}
      actions={model && renderModelAction?.(model)}
      footer={model && <CompareActions model={model} />}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" count={1} />}
        errorTitle={t("catalog.detail.loadFailed")}
        notFoundTitle={t("catalog.detail.notFoundTitle")}
        notFoundMessage={t("catalog.detail.notFoundMessage")}
      >
        {(loadedModel) => (
          <>
            <ModelOverview model={loadedModel} />
            <ModelLinks model={loadedModel} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CompareActions({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const { isCompared, toggleModel } = useCompareToggle(model);
  if (!isCompared) {
    return (
      <Button variant="filled" icon="plus" label={t("catalog.compare.add")} onPress={toggleModel} />
    );
  }
  return (
    <View style={styles.actions}>
      <CompareToggle model={model} />
      <OpenCompareButton style={styles.openButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  openButton: { flex: 1 },
});

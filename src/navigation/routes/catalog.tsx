import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { CompareScreen } from "@/features/catalog/compare/CompareScreen";
import { ModelDetailScreen } from "@/features/catalog/ModelDetailScreen";
import { ModelPickerScreen } from "@/features/catalog/ModelPickerScreen";
import { ModelSearchScreen } from "@/features/catalog/ModelSearchScreen";
import type { CatalogModel } from "@/features/catalog/queries";
import { InterestedToggle } from "@/features/garage/interested/InterestedToggle";

function renderModelAction(model: CatalogModel): ReactNode {
  return <InterestedToggle model={model} />;
}

function ModelSearchRoute(): ReactElement {
  return <ModelSearchScreen renderModelAction={renderModelAction} />;
}

function ModelDetailRoute({ route }: StaticScreenProps<{ modelId: string }>): ReactElement {
  return <ModelDetailScreen modelId={route.params.modelId} renderModelAction={renderModelAction} />;
}

function ModelPickerRoute({
  route,
}: StaticScreenProps<{ allowsManualEntry: boolean }>): ReactElement {
  return <ModelPickerScreen allowsManualEntry={route.params.allowsManualEntry} />;
}

export const catalogScreens = {
  ModelSearch: ModelSearchRoute,
  ModelDetail: ModelDetailRoute,
  ModelPicker: ModelPickerRoute,
  Compare: CompareScreen,
};

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useComparedModels } from "./compare/CompareContext";
import { CompareToggle } from "./compare/CompareToggle";
import { OpenCompareButton } from "./compare/OpenCompareButton";
import type { CatalogModel } from "./queries";
import { ModelBrowser } from "./search/ModelBrowser";
import { useOpenModel } from "./useOpenModel";

interface ModelSearchScreenProps {
  /** An IconButton for each result, before the compare toggle. */
  renderModelAction?: (model: CatalogModel) => ReactNode;
}

export function ModelSearchScreen({ renderModelAction }: ModelSearchScreenProps): ReactElement {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const hasComparedModels = useComparedModels().length > 0;

  return (
    <ModelBrowser
      title={t("catalog.search.title")}
      onPressModel={openModel}
      renderActions={(model) => (
        <>
          {renderModelAction?.(model)}
          <CompareToggle model={model} />
        </>
      )}
      renderFooter={() => hasComparedModels && <OpenCompareButton />}
    />
  );
}

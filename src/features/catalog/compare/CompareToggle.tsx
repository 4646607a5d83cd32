import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";

import type { CatalogModel } from "../queries";
import { useCompareToggle } from "./CompareContext";

/** Adds the model to Compare or removes it. A fifth model is refused with a message. */
export function CompareToggle({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const { isCompared, toggleModel } = useCompareToggle(model);
  const labelKey = isCompared ? "catalog.compare.removeModel" : "catalog.compare.addModel";
  return (
    <IconButton
      icon={isCompared ? "check-circle" : "plus-circle-outline"}
      label={t(labelKey, { name: model.name })}
      selected={isCompared}
      onPress={toggleModel}
    />
  );
}

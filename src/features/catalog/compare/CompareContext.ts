import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { showToast } from "@/components/showToast";
import { createRequiredContext } from "@/utils/createRequiredContext";

import type { CatalogModel } from "../queries";
import { MAX_COMPARED_MODELS, type CompareStore } from "./compareStore";

export const [CompareContext, useCompareStore] =
  createRequiredContext<CompareStore>("CompareContext");

export function useComparedModels(): readonly CatalogModel[] {
  return useStore(useCompareStore(), (state) => state.models);
}

/** Returns a function that tells the rider why no further model fits. */
export function useShowCompareLimit(): () => void {
  const { t } = useTranslation();
  return () => showToast(t("catalog.compare.full", { max: MAX_COMPARED_MODELS }), "error");
}

export function useCompareToggle(model: CatalogModel): {
  isCompared: boolean;
  toggleModel: () => void;
} {
  const store = useCompareStore();
  const showCompareLimit = useShowCompareLimit();
  const isCompared = useStore(store, ({ models }) => models.some(({ id }) => id === model.id));

  function toggleModel(): void {
    const { addModel, removeModel } = store.getState();
    if (isCompared) {
      removeModel(model.id);
    } else if (!addModel(model)) {
      showCompareLimit();
    }
  }

  return { isCompared, toggleModel };
}

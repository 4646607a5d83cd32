import { createStore, type StoreApi } from "zustand";

import type { Session } from "@/api/session";
import type { Services } from "@/services/Services";
import { DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

import type { CatalogModel } from "../queries";

export const MIN_COMPARED_MODELS = 2;
export const MAX_COMPARED_MODELS = 4;

const STORAGE_KEY = "comparedModels";

interface CompareState {
  /** Whole copies rather than ids, so that Compare works offline. */
  models: readonly CatalogModel[];
  /** Returns false, and changes nothing, when the list is full. */
  addModel(model: CatalogModel): boolean;
  removeModel(modelId: string): void;
  /** Replaces the stored copies of those models that are in the list. */
  refreshModels(currentModels: readonly CatalogModel[]): void;
  clearModels(): void;
}

export type CompareStore = StoreApi<CompareState>;

/** A guest keeps the list through sign-in, and a sign-out empties it. */
export async function openCompareStore(
  session: Pick<Session, "subscribeToAccount">,
  { database, reportError }: Pick<Services, "database" | "reportError">,
): Promise<CompareStore> {
  const storedModels = await readValue<CatalogModel[]>(database, DEVICE_OWNER_ID, STORAGE_KEY);

  const store = createStore<CompareState>((set, get) => ({
    models: storedModels ?? [],
    addModel(model) {
      const { models } = get();
      if (models.some(({ id }) => id === model.id)) return true;
      if (models.length >= MAX_COMPARED_MODELS) return false;
      set({ models: [...models, model] });
      return true;
    },
    removeModel: (modelId) => set({ models: get().models.filter(({ id }) => id !== modelId) }),
    refreshModels: (currentModels) =>
      set({
        models: get().models.map(
          (model) => currentModels.find(({ id }) => id === model.id) ?? model,
        ),
      }),
    clearModels: () => set({ models: [] }),
  }));

  store.subscribe(({ models }) => {
    writeValue(database, DEVICE_OWNER_ID, STORAGE_KEY, models).catch(reportError);
  });
  session.subscribeToAccount((_, previousAccountId) => {
    if (previousAccountId) store.getState().clearModels();
  });
  return store;
}

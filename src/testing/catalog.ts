import type { CatalogModel } from "@/features/catalog/queries";

import { createApiError, type FakeApi } from "./FakeApi";

export function createModel(overrides: Partial<CatalogModel> = {}): CatalogModel {
  return {
    id: `id-${overrides.name ?? "MT-07"}`,
    brand: "Yamaha",
    brandKo: "야마하",
    brandKey: "yamaha",
    name: "MT-07",
    category: "naked",
    displacementCc: 689,
    year: 2021,
    powerHp: 73.4,
    weightKg: 184,
    seatHeightMm: 805,
    fuelL: 14,
    refPriceKrw: 10_500_000,
    officialUrl: "https://www.example.com/mt-07",
    retailerUrl: null,
    ...overrides,
  };
}

/** Serves `models`. A search matches `q` against the name, and ignores filters. */
export function handleCatalog(api: FakeApi, models: readonly CatalogModel[]): void {
  api.handle("get", "/brands", () => ({
    items: [{ key: "yamaha", name: "Yamaha", nameKo: "야마하", modelCount: models.length }],
  }));
  api.handle("get", "/models", ({ query }) => {
    const items = models.filter(({ name }) => name.includes(query.get("q") ?? ""));
    return { items, nextCursor: null, totalCount: items.length };
  });
  api.handle("get", "/models/lookup", ({ query }) => ({
    items: models.filter(({ id }) => query.getAll("id").includes(id)),
  }));
  api.handle("get", "/models/{id}", ({ pathParameters }) => {
    const model = models.find(({ id }) => id === pathParameters.id);
    if (!model) throw createApiError(404, "not_found");
    return model;
  });
}

import { formatBrand } from "@/features/catalog/formatBrand";

import type { ListingSummary } from "./types";

export function formatListingName(
  { brand, brandKo, modelText }: Pick<ListingSummary, "brand" | "brandKo" | "modelText">,
  language: string,
): string {
  return `${formatBrand(brand, brandKo, language)} ${modelText}`;
}

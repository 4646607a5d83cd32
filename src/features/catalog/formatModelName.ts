import { formatBrand } from "./formatBrand";
import type { CatalogModel } from "./queries";

/** Returns "야마하 MT-07" in Korean and "Yamaha MT-07" in English. */
export function formatModelName({ brand, brandKo, name }: CatalogModel, language: string): string {
  return `${formatBrand(brand, brandKo, language)} ${name}`;
}

/** A catalogue model's name follows the language. A name that the rider typed stays as typed. */
export function formatVehicleName(
  { name, catalogModel }: { name: string; catalogModel?: CatalogModel | null },
  language: string,
): string {
  return catalogModel ? formatModelName(catalogModel, language) : name;
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { Skeleton } from "@/components/Skeleton";
import { formatBrand } from "@/features/catalog/formatBrand";
import { sizes } from "@/theme/tokens";

import { useListingBrandsQuery } from "../queries";
import type { ListingBrand } from "../types";

interface BrandSheetProps {
  value: ListingBrand | null;
  onApply: (brand: ListingBrand | null) => void;
  onClose: () => void;
}

/** Mount it only while it is open. */
export function BrandSheet({ value, onApply, onClose }: BrandSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const query = useListingBrandsQuery();
  return (
    <Sheet isOpen onClose={onClose} title={t("market.filters.brand")}>
      <QueryView query={query} skeleton={<Skeleton height={3 * sizes.touchTarget} />}>
        {(brands) => (
          <ChipRow wrap>
            <Chip
              label={t("market.filters.allBrands")}
              selected={value === null}
              onPress={() => onApply(null)}
            />
            {brands.map((brand) => (
              <Chip
                key={brand.key}
                label={formatBrand(brand.name, brand.nameKo, i18n.language)}
                selected={brand.key === value?.key}
                onPress={() => onApply(brand)}
              />
            ))}
          </ChipRow>
        )}
      </QueryView>
    </Sheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { SectionHeading } from "@/components/SectionHeading";
import { PriceCard } from "@/features/catalog/PriceCard";
import type { CatalogModel } from "@/features/catalog/queries";
import { SpecsCard } from "@/features/catalog/SpecsCard";
import { useOpenModel } from "@/features/catalog/useOpenModel";

/** The heading names the catalogue's model year, which can differ from the bike's. */
export function CatalogSection({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const openModel = useOpenModel();

  return (
    <>
      <SectionHeading title={t("market.detail.catalog", { year: model.year })} />
      <SpecsCard model={model} />
      <PriceCard model={model} size="medium" />
      <Button
        variant="neutral"
        label={t("market.detail.openModel")}
        onPress={() => openModel(model)}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { formatBrand } from "@/features/catalog/formatBrand";
import { LinkedModelCard } from "@/features/catalog/LinkedModelCard";
import { ModelNameInputs } from "@/features/catalog/ModelNameInputs";
import type { CatalogModel } from "@/features/catalog/queries";
import { useModelPicker } from "@/features/catalog/useModelPicker";

import type { ListingFormApi } from "./listingSchema";

/** A catalogue model, or a brand and a model as text. */
export function ModelFields({ form }: { form: ListingFormApi }): ReactElement {
  const { t, i18n } = useTranslation();
  const openModelPicker = useModelPicker();
  const catalogModel = useWatch({ control: form.control, name: "catalogModel" });

  function setModel(model: CatalogModel | null, brand: string, modelText: string): void {
    const options = { shouldDirty: true };
    form.setValue("catalogModel", model, options);
    form.setValue("brand", brand, options);
    form.setValue("modelText", modelText, options);
    form.clearErrors(["brand", "modelText"]);
  }

  function pickModel(): void {
    openModelPicker({
      onPick: (model) =>
        setModel(model, formatBrand(model.brand, model.brandKo, i18n.language), model.name),
      onEnterManually: (searchText) =>
        setModel(null, form.getValues("brand"), searchText || form.getValues("modelText")),
    });
  }

  if (catalogModel) {
    return (
      <>
        <LinkedModelCard model={catalogModel} />
        <Button
          variant="neutral"
          size="small"
          label={t("market.form.changeModel")}
          onPress={pickModel}
        />
      </>
    );
  }
  return (
    <>
      <Field hint={t("market.form.manualModel")}>
        <Button icon="magnify" label={t("market.form.findModel")} onPress={pickModel} />
      </Field>
      <ModelNameInputs form={form} brandField="brand" modelField="modelText" nextField="year" />
    </>
  );
}

import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { FormInput } from "@/components/FormInput";
import type { CatalogModel } from "@/features/catalog/queries";
import { useModelPicker } from "@/features/catalog/useModelPicker";
import { LinkedModelCard } from "@/features/garage/form/LinkedModelCard";

import type { ListingFormApi } from "./listingSchema";

/** A catalogue model, or a brand and a model as text. */
export function ModelFields({ form }: { form: ListingFormApi }): ReactElement {
  const { t } = useTranslation();
  const openModelPicker = useModelPicker();
  const { control } = form;
  const catalogModel = useWatch({ control, name: "catalogModel" });

  function setModel(model: CatalogModel | null, brand: string, modelText: string): void {
    const options = { shouldDirty: true };
    form.setValue("catalogModel", model, options);
    form.setValue("brand", brand, options);
    form.setValue("modelText", modelText, options);
    form.clearErrors(["brand", "modelText"]);
  }

  function pickModel(): void {
    openModelPicker({
      onPick: (model) => setModel(model, model.brand, model.name),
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
      <FormInput
        control={control}
        name="brand"
        label={t("market.fields.brand")}
        placeholder={t("market.form.brandPlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("modelText")}
      />
      <FormInput
        control={control}
        name="modelText"
        label={t("market.fields.model")}
        placeholder={t("market.form.modelPlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("year")}
      />
    </>
  );
}

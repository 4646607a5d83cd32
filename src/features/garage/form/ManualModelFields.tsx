import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MOTORCYCLE_CATEGORIES } from "@/api/motorcycleCategories";
import { FormChips } from "@/components/FormChips";
import { FormNumberInput } from "@/components/FormNumberInput";
import { ModelNameInputs } from "@/features/catalog/ModelNameInputs";

import type { VehicleFormOutput, VehicleFormValues } from "./vehicleSchema";

interface ManualModelFieldsProps {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleFormOutput>;
}

/** Describes a model that the catalogue lacks. */
export function ManualModelFields({ form }: ManualModelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <ModelNameInputs
        form={form}
        brandField="manualBrand"
        modelField="manualModel"
        nextField="displacementCc"
      />
      <FormChips
        control={control}
        name="category"
        clearable
        label={t("garage.form.category")}
        options={MOTORCYCLE_CATEGORIES.map((value) => ({
          value,
          label: t(`common.motorcycleCategories.${value}`),
        }))}
      />
      <FormNumberInput
        control={control}
        name="displacementCc"
        label={t("garage.form.displacement")}
        unit={t("common.units.cc")}
      />
    </>
  );
}

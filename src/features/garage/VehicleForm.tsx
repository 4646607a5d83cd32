import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { MOTORCYCLE_CATEGORIES } from "@/api/motorcycleCategories";
import { Button } from "@/components/Button";
import { FormChips } from "@/components/FormChips";
import { FormInput } from "@/components/FormInput";
import { FormNumberInput } from "@/components/FormNumberInput";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";

import type { Vehicle, VehicleKind } from "./queries";
import { vehicleSchema, type VehicleFields, type VehicleFormValues } from "./vehicleSchema";

interface VehicleFormProps {
  title: string;
  submitLabel: string;
  /** Only an owned vehicle has a mileage. */
  kind: VehicleKind;
  defaultValues: VehicleFormValues;
  onSave: (fields: VehicleFields) => Promise<Vehicle>;
  /** Leaves the screen. */
  onSaved: (vehicle: Vehicle) => void;
}

export function VehicleForm({
  title,
  submitLabel,
  kind,
  defaultValues,
  onSave,
  onSaved,
}: VehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<VehicleFormValues, unknown, VehicleFields>({
    resolver: zodResolver(vehicleSchema),
    defaultValues,
  });
  const { control } = form;
  const { allowLeave } = useDiscardPrompt(form.formState.isDirty);
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (fields) => {
    const vehicle = await onSave(fields);
    allowLeave();
    onSaved(vehicle);
  });

  return (
    <Screen
      title={title}
      backIcon="close"
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            variant="filled"
            label={submitLabel}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <FormInput
        control={control}
        name="manualBrand"
        label={t("garage.form.brand")}
        placeholder={t("garage.form.brandPlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("manualModel")}
      />
      <FormInput
        control={control}
        name="manualModel"
        label={t("garage.form.model")}
        placeholder={t("garage.form.modelPlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChips
        control={control}
        name="category"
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
      <FormNumberInput control={control} name="year" label={t("garage.form.year")} />
      {kind === "owned" && (
        <FormNumberInput
          control={control}
          name="mileageKm"
          label={t("garage.mileage.label")}
          hint={t("garage.mileage.hint")}
          placeholder="0"
          unit={t("common.units.km")}
        />
      )}
    </Screen>
  );
}

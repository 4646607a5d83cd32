import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { FormNumberInput } from "@/components/FormNumberInput";
import { Screen } from "@/components/Screen";
import { SubmitButton } from "@/components/SubmitButton";
import { LinkedModelCard } from "@/features/catalog/LinkedModelCard";
import type { CatalogModel } from "@/features/catalog/queries";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import type { Vehicle, VehicleKind } from "../queries";
import { ManualModelFields } from "./ManualModelFields";
import {
  vehicleSchema,
  type VehicleFields,
  type VehicleFormOutput,
  type VehicleFormValues,
} from "./vehicleSchema";

interface VehicleFormProps {
  title: string;
  submitLabel: string;
  /** Only an owned vehicle has a mileage. */
  kind: VehicleKind;
  /** Null for a manual entry. */
  catalogModel: CatalogModel | null;
  defaultValues: VehicleFormValues;
  onSave: (fields: VehicleFields) => Promise<Vehicle>;
  /** Leaves the screen. */
  onSaved: (vehicle: Vehicle) => void;
}

export function VehicleForm({
  title,
  submitLabel,
  kind,
  catalogModel,
  defaultValues,
  onSave,
  onSaved,
}: VehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<VehicleFormValues, unknown, VehicleFormOutput>({
    resolver: createFormResolver(vehicleSchema),
    defaultValues,
  });
  const { control } = form;
  const { allowLeave } = useDiscardPrompt(form.formState.isDirty);
  const submission = useFormSubmit(form, async (fields) => {
    const { year, mileageKm } = fields;
    const vehicle = await onSave(catalogModel ? { year, mileageKm } : fields);
    allowLeave();
    onSaved(vehicle);
  });

  return (
    <Screen
      title={title}
      backIcon="close"
      footer={<SubmitButton label={submitLabel} submission={submission} disabled={!isOnline} />}
    >
      {catalogModel ? <LinkedModelCard model={catalogModel} /> : <ManualModelFields form={form} />}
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

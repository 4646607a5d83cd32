import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormNumberInput } from "@/components/FormNumberInput";
import { FormToggle } from "@/components/FormToggle";
import type { Vehicle } from "@/features/garage/queries";
import { createFormResolver } from "@/utils/createFormResolver";
import { toLocalDate } from "@/utils/localDateTime";

import { formatKm } from "../formatMaintenance";
import { EntryFormScreen } from "../forms/EntryFormScreen";
import { FieldRow, fieldStyles } from "../forms/FieldRow";
import { ReadingFields } from "../forms/ReadingFields";
import { formatFieldNumber, fuelEntrySchema, MILLILITRES_PER_LITRE } from "../forms/schemas";
import type { FuelEntry } from "../types";

interface FuelEntryFormScreenProps {
  vehicle: Vehicle;
  /** The entry to edit. */
  entry?: FuelEntry;
}

export function FuelEntryFormScreen({ vehicle, entry }: FuelEntryFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(fuelEntrySchema),
    defaultValues: {
      occurredOn: entry?.occurredOn ?? toLocalDate(new Date()),
      // Not prefilled: the vehicle's mileage lacks unrecorded rides, which would skew the economy.
      mileageKm: formatFieldNumber(entry?.mileageKm),
      volumeLitres: formatFieldNumber(entry && entry.volumeMl / MILLILITRES_PER_LITRE),
      costKrw: formatFieldNumber(entry?.costKrw),
      isFullTank: entry?.isFullTank ?? true,
      hasMissedFill: entry?.hasMissedFill ?? false,
    },
  });
  const { control } = form;

  return (
    <EntryFormScreen log="fuel" vehicle={vehicle} entryId={entry?.id} form={form}>
      <ReadingFields
        control={control}
        dateName="occurredOn"
        mileageName="mileageKm"
        hint={t("maintenance.fields.mileageHint", { mileage: formatKm(vehicle.mileageKm, t) })}
      />
      <FieldRow>
        <FormNumberInput
          control={control}
          name="volumeLitres"
          kind="decimal"
          label={t("maintenance.fuel.volume")}
          unit={t("maintenance.fuel.litresUnit")}
          style={fieldStyles.field}
        />
        <FormNumberInput
          control={control}
          name="costKrw"
          label={t("maintenance.fields.cost")}
          unit={t("common.units.won")}
          style={fieldStyles.field}
        />
      </FieldRow>
      <FormToggle
        control={control}
        name="isFullTank"
        label={t("maintenance.fuel.fullTank")}
        hint={t("maintenance.fuel.fullTankHint")}
      />
      <FormToggle
        control={control}
        name="hasMissedFill"
        label={t("maintenance.fuel.missedFill")}
        hint={t("maintenance.fuel.missedFillHint")}
      />
    </EntryFormScreen>
  );
}

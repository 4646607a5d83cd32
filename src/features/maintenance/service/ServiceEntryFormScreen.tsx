import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { FormInput } from "@/components/FormInput";
import { FormNumberInput } from "@/components/FormNumberInput";
import type { Vehicle } from "@/features/garage/queries";
import { createFormResolver } from "@/utils/createFormResolver";
import { toLocalDate } from "@/utils/localDateTime";

import { EntryFormScreen } from "../forms/EntryFormScreen";
import { ReadingFields } from "../forms/ReadingFields";
import { formatFieldNumber, serviceEntrySchema } from "../forms/schemas";
import { ServiceKindFields } from "../forms/ServiceKindFields";
import { useRemindersQuery } from "../queries";
import type { ServiceEntry, ServiceKind } from "../types";

interface ServiceEntryFormScreenProps {
  vehicle: Vehicle;
  /** The entry to edit. */
  entry?: ServiceEntry;
  /** Preselected in a new entry. */
  kind?: ServiceKind;
}

export function ServiceEntryFormScreen({
  vehicle,
  entry,
  kind = entry,
}: ServiceEntryFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { data: reminders = [] } = useRemindersQuery(vehicle.id);
  const form = useForm({
    resolver: createFormResolver(serviceEntrySchema),
    defaultValues: {
      serviceType: kind?.serviceType ?? null,
      customName: kind?.customName ?? "",
      occurredOn: entry?.occurredOn ?? toLocalDate(new Date()),
      mileageKm: formatFieldNumber(entry?.mileageKm ?? vehicle.mileageKm),
      costKrw: formatFieldNumber(entry?.costKrw),
      note: entry?.note ?? "",
    },
  });
  const { control } = form;

  return (
    <EntryFormScreen log="service" vehicle={vehicle} entryId={entry?.id} form={form}>
      <ServiceKindFields
        vehicle={vehicle}
        customNames={reminders.map(({ customName }) => customName).filter(Boolean)}
      />
      <ReadingFields control={control} dateName="occurredOn" mileageName="mileageKm" />
      <FormNumberInput
        control={control}
        name="costKrw"
        label={t("maintenance.optional", { label: t("maintenance.fields.cost") })}
        unit={t("common.units.won")}
      />
      <FormInput
        control={control}
        name="note"
        label={t("maintenance.optional", { label: t("maintenance.fields.note") })}
        hint={t("maintenance.fields.noteHint")}
        characterLimit={LIMITS.MAX_SERVICE_NOTE_LENGTH}
        multiline
      />
    </EntryFormScreen>
  );
}

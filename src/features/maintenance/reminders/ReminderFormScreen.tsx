import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormNumberInput } from "@/components/FormNumberInput";
import { Notice } from "@/components/Notice";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";
import type { Vehicle } from "@/features/garage/queries";
import { useFormat } from "@/hooks/useFormat";
import { createFormResolver } from "@/utils/createFormResolver";
import { toLocalDate } from "@/utils/localDateTime";

import { formatKm, formatServiceName } from "../formatMaintenance";
import { FieldRow, fieldStyles } from "../forms/FieldRow";
import { ReadingFields } from "../forms/ReadingFields";
import { RecordFormScreen } from "../forms/RecordFormScreen";
import { formatFieldNumber, reminderSchema } from "../forms/schemas";
import { ServiceKindFields } from "../forms/ServiceKindFields";
import { useRecordMutations } from "../mutations";
import { suggestInterval } from "../serviceKinds";
import type { Reminder, ServiceType } from "../types";

interface ReminderFormScreenProps {
  vehicle: Vehicle;
  /** The reminder to edit. */
  reminder?: Reminder;
  /** Preselected in a new reminder. */
  serviceType?: ServiceType;
}

export function ReminderFormScreen({
  vehicle,
  reminder,
  serviceType,
}: ReminderFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { saveRecord, deleteRecord } = useRecordMutations("reminder", vehicle.id, reminder?.id);
  const interval = reminder ?? (serviceType && suggestInterval(serviceType, vehicle.category));
  const form = useForm({
    resolver: createFormResolver(reminderSchema),
    defaultValues: {
      serviceType: reminder?.serviceType ?? serviceType ?? null,
      customName: reminder?.customName ?? "",
      intervalKm: formatFieldNumber(interval?.intervalKm),
      intervalMonths: formatFieldNumber(interval?.intervalMonths),
      startOn: reminder?.startOn ?? toLocalDate(new Date()),
      startMileageKm: formatFieldNumber(reminder?.startMileageKm ?? vehicle.mileageKm),
    },
  });
  const { control } = form;

  useEffect(
    () =>
      form.subscribe({
        name: "serviceType",
        formState: { values: true },
        callback({ name, values }) {
          if (name !== "serviceType" || !values.serviceType) return;
          const suggestion = suggestInterval(values.serviceType, vehicle.category);
          for (const field of ["intervalKm", "intervalMonths"] as const) {
            // An interval that the rider typed stays.
            if (form.getFieldState(field).isDirty) continue;
            form.resetField(field, { defaultValue: formatFieldNumber(suggestion[field]) });
          }
        },
      }),
    [form, vehicle.category],
  );

  return (
    <RecordFormScreen
      form={form}
      title={t(reminder ? "maintenance.reminders.edit" : "maintenance.reminders.add")}
      subtitle={vehicle.name}
      onSave={saveRecord}
      deletion={
        reminder && {
          label: t("maintenance.reminders.delete"),
          title: t("maintenance.reminders.deleteTitle"),
          message: t("maintenance.reminders.deleteMessage"),
          deleteRecord,
        }
      }
    >
      {reminder ? (
        <Text variant="heading" role="heading">
          {formatServiceName(reminder, t)}
        </Text>
      ) : (
        <ServiceKindFields vehicle={vehicle} />
      )}
      <FieldRow>
        <FormNumberInput
          control={control}
          name="intervalKm"
          label={t("maintenance.reminders.intervalKm")}
          unit={t("common.units.km")}
          style={fieldStyles.field}
        />
        <FormNumberInput
          control={control}
          name="intervalMonths"
          label={t("maintenance.reminders.intervalMonths")}
          unit={t("maintenance.reminders.monthsUnit")}
          style={fieldStyles.field}
        />
      </FieldRow>
      <Notice plain message={t("maintenance.reminders.intervalHint")} />

      <SectionHeading title={t("maintenance.reminders.start")} />
      {reminder?.lastService ? (
        <Notice
          plain
          icon="history"
          message={t("maintenance.reminders.lastService", {
            date: format.date(reminder.lastService.occurredOn),
            mileage: formatKm(reminder.lastService.mileageKm, t),
          })}
        />
      ) : (
        <ReadingFields
          control={control}
          dateName="startOn"
          mileageName="startMileageKm"
          hint={t("maintenance.reminders.startHint")}
        />
      )}
    </RecordFormScreen>
  );
}

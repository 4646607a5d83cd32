import type { ReactElement, ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Vehicle } from "@/features/garage/queries";

import { useRecordMutations, type RecordRequests } from "../mutations";
import type { LogType } from "../types";
import { RecordFormScreen } from "./RecordFormScreen";
import { useMileagePrompts } from "./useMileagePrompts";

interface EntryFormScreenProps<Log extends LogType, Values extends FieldValues> {
  log: Log;
  vehicle: Vehicle;
  /** Absent for a new entry. */
  entryId?: string;
  form: UseFormReturn<Values, unknown, RecordRequests[Log]>;
  children: ReactNode;
}

/** Saves or deletes a service or fuel entry, and asks the questions about its mileage. */
export function EntryFormScreen<Log extends LogType, Values extends FieldValues>({
  log,
  vehicle,
  entryId,
  form,
  children,
}: EntryFormScreenProps<Log, Values>): ReactElement {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = useRecordMutations(log, vehicle.id, entryId);
  const { saveWithJumpPrompt, offerMileageUpdate } = useMileagePrompts(vehicle);
  const deletion = {
    label: t("maintenance.entry.delete"),
    title: t("maintenance.entry.deleteTitle"),
    message: t(`maintenance.${log}.deleteMessage`),
    deleteRecord,
  };

  return (
    <RecordFormScreen
      form={form}
      title={t(entryId ? `maintenance.${log}.edit` : `maintenance.${log}.add`)}
      subtitle={vehicle.name}
      onSave={(request) => saveWithJumpPrompt(saveRecord, request)}
      onSaved={offerMileageUpdate}
      deletion={entryId ? deletion : undefined}
    >
      {children}
    </RecordFormScreen>
  );
}

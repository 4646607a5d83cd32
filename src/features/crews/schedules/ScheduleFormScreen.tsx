import { startOfToday } from "date-fns/startOfToday";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { FormDateTime } from "@/components/FormDateTime";
import { FormInput } from "@/components/FormInput";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { SubmitButton } from "@/components/SubmitButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { createFormResolver } from "@/utils/createFormResolver";

import type { Schedule, ScheduleFields } from "../types";
import { useCreateScheduleMutation, useUpdateScheduleMutation } from "./queries";
import {
  createScheduleFormValues,
  createScheduleSchema,
  type ScheduleFormValues,
} from "./scheduleSchema";

interface ScheduleFormScreenProps {
  crewId: string;
  /** Without it the form creates a schedule. */
  schedule?: Schedule;
}

export function ScheduleFormScreen({ crewId, schedule }: ScheduleFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const [id] = useState(() => schedule?.id ?? randomUUID());
  const createSchedule = useCreateScheduleMutation(crewId, id);
  const updateSchedule = useUpdateScheduleMutation(id);
  const form = useForm<ScheduleFormValues, unknown, ScheduleFields>({
    resolver: createFormResolver(createScheduleSchema(schedule)),
    defaultValues: createScheduleFormValues(schedule),
  });
  const { control, formState } = form;
  const { allowLeave } = useDiscardPrompt(formState.isDirty);
  const submission = useFormSubmit(form, async (fields) => {
    await (schedule ? updateSchedule : createSchedule).mutateAsync(fields);
    showToast(t(schedule ? "crews.saved" : "crews.schedule.created"));
    allowLeave();
    goBackIfFocused();
  });

  return (
    <Screen
      title={t(schedule ? "crews.schedule.edit" : "crews.schedule.create")}
      backIcon="close"
      footer={
        <SubmitButton label={t("common.save")} submission={submission} disabled={!isOnline} />
      }
    >
      <FormInput
        control={control}
        name="title"
        label={t("crews.schedule.name")}
        placeholder={t("crews.schedule.namePlaceholder")}
        characterLimit={LIMITS.MAX_SCHEDULE_TITLE_LENGTH}
      />
      <FormDateTime
        control={control}
        name="date"
        mode="date"
        label={t("crews.schedule.date")}
        minimumDate={startOfToday()}
      />
      <FormDateTime control={control} name="time" mode="time" label={t("crews.schedule.time")} />
      <FormInput
        control={control}
        name="meetPoint"
        label={t("crews.schedule.meetPoint")}
        placeholder={t("crews.schedule.meetPointPlaceholder")}
        characterLimit={LIMITS.MAX_MEET_POINT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("note")}
      />
      <FormInput
        control={control}
        name="note"
        multiline
        label={t("crews.schedule.note")}
        placeholder={t("crews.schedule.notePlaceholder")}
        characterLimit={LIMITS.MAX_SCHEDULE_NOTE_LENGTH}
      />
      <Notice plain message={t("crews.schedule.noticeHint")} />
    </Screen>
  );
}

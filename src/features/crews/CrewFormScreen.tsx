import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useCurrentUserQuery } from "@/api/currentUser";
import { LIMITS } from "@/api/generated/limits";
import { FormChips } from "@/components/FormChips";
import { FormInput } from "@/components/FormInput";
import { FormSelect } from "@/components/FormSelect";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { SubmitButton } from "@/components/SubmitButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { useRegionOptions } from "@/hooks/useRegionOptions";
import { createFormResolver } from "@/utils/createFormResolver";

import { crewSchema } from "./crewSchema";
import { useCrewStyleOptions } from "./crewStyles";
import { useCreateCrewMutation, useUpdateCrewMutation } from "./mutations";
import type { Crew, CrewFields } from "./types";

/** Without `crew` the form creates one. */
export function CrewFormScreen({ crew }: { crew?: Crew }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const regionOptions = useRegionOptions();
  const styleOptions = useCrewStyleOptions();
  const ownRegion = useCurrentUserQuery().data?.region ?? undefined;
  const [id] = useState(() => crew?.id ?? randomUUID());
  const createCrew = useCreateCrewMutation(id);
  const updateCrew = useUpdateCrewMutation(id);
  const { name = "", region = ownRegion, style, description = "" } = crew ?? {};
  const form = useForm<CrewFields>({
    resolver: createFormResolver(crewSchema),
    defaultValues: { name, region, style, description },
  });
  const { control, formState } = form;
  const { allowLeave } = useDiscardPrompt(formState.isDirty);
  const submission = useFormSubmit(form, async (fields) => {
    await (crew ? updateCrew : createCrew).mutateAsync(fields);
    showToast(t(crew ? "crews.saved" : "crews.created"));
    allowLeave();
    if (crew) goBackIfFocused();
    else if (navigation.isFocused())
      navigation.dispatch(StackActions.replace("Crew", { crewId: id }));
  });

  return (
    <Screen
      title={t(crew ? "crews.edit" : "crews.create")}
      backIcon="close"
      footer={
        <SubmitButton
          label={t(crew ? "common.save" : "crews.create")}
          submission={submission}
          disabled={!isOnline}
        />
      }
    >
      <FormInput
        control={control}
        name="name"
        label={t("crews.form.name")}
        placeholder={t("crews.form.namePlaceholder")}
        characterLimit={LIMITS.MAX_CREW_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormSelect
        control={control}
        name="region"
        label={t("common.region")}
        options={regionOptions}
      />
      <FormChips control={control} name="style" label={t("crews.style")} options={styleOptions} />
      <FormInput
        control={control}
        name="description"
        multiline
        label={t("crews.form.description")}
        placeholder={t("crews.form.descriptionPlaceholder")}
        hint={t("crews.form.descriptionHint")}
        characterLimit={LIMITS.MAX_CREW_DESCRIPTION_LENGTH}
      />
    </Screen>
  );
}

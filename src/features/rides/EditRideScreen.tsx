import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { Button } from "@/components/Button";
import { FormInput } from "@/components/FormInput";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { createFormResolver } from "@/utils/createFormResolver";
import { createTextSchema } from "@/utils/createTextSchema";

import { RideFallbackScreen } from "./RideFallbackScreen";
import type { RideDetail } from "./types";
import type { RideEdit } from "./upload/rideItems";
import { useRide } from "./useRide";
import { useRideCommands } from "./useRideCommands";
import { useRideTitle } from "./useRideTitle";

const RIDE_TEXT_SCHEMA = z.object({
  title: createTextSchema({ max: LIMITS.MAX_RIDE_TITLE_LENGTH }),
  story: createTextSchema({ max: LIMITS.MAX_RIDE_STORY_LENGTH }),
});

export function EditRideScreen({ rideId }: { rideId: string }): ReactElement {
  const { ride, query } = useRide(rideId);
  return ride ? <RideTextForm ride={ride} /> : <RideFallbackScreen ride={ride} query={query} />;
}

function RideTextForm({ ride }: { ride: RideDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTitle = useRideTitle();
  const runCommand = useRideCommands(ride.id);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: createFormResolver(RIDE_TEXT_SCHEMA),
    values: { title: ride.title ?? "", story: ride.story ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const { allowLeave } = useDiscardPrompt(isDirty);

  const saveText = handleSubmit(async ({ title, story }) => {
    // An unchanged field is not sent, so that it cannot undo another phone's edit.
    const edits: RideEdit[] = [];
    if (dirtyFields.title) edits.push({ title: title || null });
    if (dirtyFields.story) edits.push({ story: story || null });
    if (await runCommand(({ editRide }) => editRide(edits))) {
      allowLeave();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={t("rides.edit.title")}
      backIcon="close"
      footer={
        <Button
          variant="filled"
          label={t("common.save")}
          loading={isSubmitting}
          onPress={() => void saveText()}
        />
      }
    >
      <FormInput
        control={control}
        name="title"
        label={t("rides.edit.titleLabel")}
        placeholder={getTitle({ ...ride, title: null })}
        characterLimit={LIMITS.MAX_RIDE_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("story")}
      />
      {ride.story === undefined ? (
        <Notice message={t("rides.edit.storyUnavailable")} />
      ) : (
        <FormInput
          control={control}
          name="story"
          label={t("rides.edit.storyLabel")}
          placeholder={t("rides.edit.storyPlaceholder")}
          characterLimit={LIMITS.MAX_RIDE_STORY_LENGTH}
          multiline
        />
      )}
    </Screen>
  );
}

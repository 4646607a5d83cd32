import type { ReactElement } from "react";
import { FormProvider, useController, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { FormToggle } from "@/components/FormToggle";
import { Notice } from "@/components/Notice";
import { showToast } from "@/components/showToast";
import { usePhotoList } from "@/features/photos/lists/usePhotoList";
import { ridePhotoList } from "@/features/rides/ridePhotoList";
import type { RideDetail } from "@/features/rides/types";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { PostTextFields } from "@/features/community/compose/PostTextFields";

import { PhotoSelection } from "./PhotoSelection";
import { PublicPreview } from "./PublicPreview";
import { useSharePreviewQuery, useShareRideMutation } from "./queries";
import type { ShareValues } from "./useShareForm";

interface ShareFormProps {
  ride: RideDetail;
  form: UseFormReturn<ShareValues>;
  postId: string;
  onShared: () => void;
}

export function ShareForm({ ride, form, postId, onShared }: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const photos = usePhotoList(ridePhotoList, ride.id);
  const previewQuery = useSharePreviewQuery(ride.id);
  const { mutateAsync: shareRide } = useShareRideMutation(ride.id);
  const { control } = form;
  const isRouteShown = useWatch({ control, name: "showRoute" });
  const { field: excludedIds } = useController({ control, name: "excludedPhotoIds" });

  const selectedEntries = photos.entries.filter(
    ({ photo }) => !excludedIds.value.includes(photo.id),
  );
  const arePhotosReady =
    photos.query.data !== undefined && selectedEntries.every(({ upload }) => !upload);
  const isRouteUnseen = isRouteShown && previewQuery.data === undefined;

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    await shareRide({
      id: postId,
      title: values.title,
      body: values.body,
      photoIds: selectedEntries.map(({ photo }) => photo.id),
      showRoute: values.showRoute && Boolean(previewQuery.data?.route.length),
    });
    showToast(t("sharing.done"));
    onShared();
  });

  return (
    <>
      <FormProvider {...form}>
        <PostTextFields
          compact
          bodyLabel={t("sharing.form.story")}
          bodyPlaceholder={t("sharing.form.storyPlaceholder")}
        />
      </FormProvider>
      <PhotoSelection
        photos={photos}
        excludedIds={excludedIds.value}
        onChange={excludedIds.onChange}
      />
      <FormToggle
        control={control}
        name="showRoute"
        label={t("sharing.form.showRoute")}
        hint={t("sharing.form.showRouteHint")}
      />
      <PublicPreview ride={ride} query={previewQuery} isRouteShown={isRouteShown} />
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t("sharing.form.offline")} />
      )}
      {isOnline && errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="filled"
        label={t("sharing.share")}
        loading={isSubmitting}
        disabled={!isOnline || !arePhotosReady || isRouteUnseen}
        onPress={submit}
      />
    </>
  );
}

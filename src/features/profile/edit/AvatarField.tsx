import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ImportOverlay } from "@/features/photos/form/ImportOverlay";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { PhotoAvatar } from "@/features/photos/PhotoAvatar";
import { PhotoPicker } from "@/features/photos/picker/PhotoPicker";
import { usePhotoPicker } from "@/features/photos/picker/usePhotoPicker";
import type { Photo } from "@/features/photos/types";
import { UploadNotice } from "@/features/photos/UploadNotice";
import { spacing } from "@/theme/tokens";

interface AvatarFieldProps {
  nickname: string;
  value: Photo | null;
  onChange: (photo: Photo | null) => void;
}

/** The photo uploads while the rider fills in the form. Submit with `useFormPhotos`. */
export function AvatarField({ nickname, value, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const photos = value ? [value] : [];
  const { entries, startUpload, releasePhotos } = useFormPhotos(photos);

  function replacePhoto(photo: Photo | null): void {
    onChange(photo);
    void releasePhotos(photos);
  }

  const picker = usePhotoPicker({
    targetKey: "form.avatar",
    maxCount: 1,
    async onPick(photo) {
      await startUpload(photo);
      replacePhoto(photo);
    },
  });

  const handleUnmount = useEffectEvent(() => void releasePhotos(photos));
  useEffect(() => () => handleUnmount(), []);

  return (
    <>
      <View style={styles.field}>
        <PhotoAvatar name={nickname} photo={value} size={104} />
        <View style={styles.buttons}>
          <Button
            variant="text"
            size="small"
            icon="camera-outline"
            label={t(value ? "profile.edit.changePhoto" : "profile.edit.addPhoto")}
            onPress={picker.open}
          />
          {value && (
            <Button
              variant="text"
              size="small"
              color="textSecondary"
              label={t("profile.edit.removePhoto")}
              onPress={() => replacePhoto(null)}
            />
          )}
        </View>
      </View>
      <UploadNotice entries={entries} />
      <PhotoPicker picker={picker} excludedIds={photos.map(({ id }) => id)} />
      {picker.importingCount > 0 && <ImportOverlay remainingCount={picker.importingCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 24 },
});

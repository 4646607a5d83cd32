import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Touchable } from "@/components/Touchable";
import type { PhotoListState } from "@/features/photos/lists/usePhotoList";
import { PhotoImage } from "@/features/photos/PhotoImage";
import type { PhotoEntry } from "@/features/photos/types";
import { colors, radii, spacing } from "@/theme/tokens";
import { useUploadStatus } from "@/features/photos/upload/useUploadStatus";

const TILE_SIZE = 64;

interface PhotoSelectionProps {
  photos: PhotoListState;
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
}

/** The ride's photos, each of which goes into the post unless the rider excludes it. */
export function PhotoSelection({
  photos: { entries, query },
  excludedIds,
  onChange,
}: PhotoSelectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (query.data === undefined && query.isError) {
    const action = { label: t("common.retry"), onPress: () => void query.refetch() };
    return <Notice tone="danger" message={t("photos.listFailed")} action={action} />;
  }
  if (entries.length === 0) return null;

  const selectedEntries = entries.filter(({ photo }) => !excludedIds.includes(photo.id));
  const counts = { selectedCount: selectedEntries.length, photoCount: entries.length };
  const isUploading = selectedEntries.some(({ upload }) => upload);
  const isRefused = selectedEntries.some(({ upload }) => upload?.refusal);

  function togglePhoto(photoId: string): void {
    const otherIds = excludedIds.filter((id) => id !== photoId);
    onChange(excludedIds.includes(photoId) ? otherIds : [...otherIds, photoId]);
  }

  return (
    <Field
      label={t("sharing.form.photos", counts)}
      hint={isUploading ? t("sharing.form.photosUploading") : undefined}
      error={isRefused ? t("sharing.form.photosRefused") : undefined}
    >
      <View style={styles.tiles}>
        {entries.map((entry, index) => (
          <SelectableTile
            key={entry.photo.id}
            entry={entry}
            label={t("sharing.form.photo", { number: index + 1 })}
            isSelected={selectedEntries.includes(entry)}
            onPress={() => togglePhoto(entry.photo.id)}
          />
        ))}
      </View>
    </Field>
  );
}

interface SelectableTileProps {
  entry: PhotoEntry;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function SelectableTile({ entry, label, isSelected, onPress }: SelectableTileProps): ReactElement {
  const { t } = useTranslation();
  const { photo, upload } = entry;
  const status = useUploadStatus(upload);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={status ? t(`photos.status.${status}`) : undefined}
      onPress={onPress}
    >
      <PhotoImage photo={photo} style={[styles.image, !isSelected && styles.excludedImage]} />
      <View style={[styles.badge, styles.checkbox, isSelected && styles.checked]}>
        {isSelected && <Icon name="check" size={14} color="onAccent" />}
      </View>
      {upload && (
        <View style={[styles.badge, styles.uploadState]}>
          {upload.refusal ? (
            <Icon name="alert-circle-outline" size={16} color="danger" />
          ) : (
            <Icon name="cloud-upload-outline" size={14} color="text" />
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  image: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control },
  excludedImage: { opacity: 0.35 },
  badge: {
    position: "absolute",
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    backgroundColor: colors.scrim,
  },
  checkbox: { top: spacing.xs, right: spacing.xs, borderWidth: 1.5, borderColor: colors.text },
  checked: { backgroundColor: colors.accent },
  uploadState: { bottom: spacing.xs, left: spacing.xs },
});

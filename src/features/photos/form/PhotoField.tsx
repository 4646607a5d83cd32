import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";

import { Field, type FieldProps } from "@/components/Field";
import { Text } from "@/components/Text";

import { PhotoGrid } from "../PhotoGrid";
import { PhotoPicker } from "../picker/PhotoPicker";
import { usePhotoPicker } from "../picker/usePhotoPicker";
import type { Photo, PhotoEntry } from "../types";
import { UploadNotice } from "../UploadNotice";
import { PhotoViewer, type ViewerAction } from "../viewer/PhotoViewer";
import { ImportOverlay } from "./ImportOverlay";
import { useFormPhotos } from "./useFormPhotos";

export interface PhotoFieldProps extends Pick<FieldProps, "label" | "hint" | "error"> {
  value: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  maxCount: number;
  /** Identifies the form across launches, such as "post.new". */
  formKey: string;
  /** The value outlives the screen, and the form calls `releasePhotos` when it discards it. */
  isKeptInDraft?: boolean;
}

/** The URLs in a draft would expire, and a reference never does. */
function convertToReference({ id, width, height }: Photo): Photo {
  return { id, width, height };
}

/** Ordered photos, which upload while the rider fills in the form. Submit with `useFormPhotos`. */
export function PhotoField({
  value,
  onChange,
  maxCount,
  formKey,
  isKeptInDraft = false,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { entries, startUpload, releasePhotos } = useFormPhotos(value);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // The photos of one pick arrive over several renders, through the first render's `onPick`.
  const latestValue = useRef(value);
  useLayoutEffect(() => {
    latestValue.current = value;
  }, [value]);

  function changeValue(photos: Photo[]): void {
    latestValue.current = photos;
    onChange(photos);
  }

  const picker = usePhotoPicker({
    targetKey: `form.${formKey}`,
    maxCount: maxCount - value.length,
    async onPick(photo) {
      await startUpload(photo);
      changeValue([...latestValue.current, isKeptInDraft ? convertToReference(photo) : photo]);
    },
  });

  const handleUnmount = useEffectEvent(() => {
    if (!isKeptInDraft) void releasePhotos(latestValue.current);
  });
  useEffect(() => () => handleUnmount(), []);

  function listOtherPhotos(photo: Photo): Photo[] {
    return value.filter(({ id }) => id !== photo.id);
  }

  function removePhoto({ photo }: PhotoEntry): void {
    if (value.length === 1) setViewerIndex(null);
    changeValue(listOtherPhotos(photo));
    void releasePhotos([photo]);
  }

  function movePhoto(photo: Photo, index: number): void {
    const others = listOtherPhotos(photo);
    changeValue([...others.slice(0, index), photo, ...others.slice(index)]);
    setViewerIndex(null);
  }

  function getActions(entry: PhotoEntry, index: number): ViewerAction[] {
    const orderActions: ViewerAction[] = [
      {
        label: t("photos.field.makeCover"),
        icon: "star-outline",
        disabled: index === 0,
        onPress: () => movePhoto(entry.photo, 0),
      },
      {
        label: t("photos.field.moveEarlier"),
        icon: "arrow-left",
        disabled: index === 0,
        onPress: () => movePhoto(entry.photo, index - 1),
      },
    ];
    return [
      ...(value.length > 1 ? orderActions : []),
      {
        label: t("common.remove"),
        icon: "trash-can-outline",
        destructive: true,
        onPress: () => removePhoto(entry),
      },
    ];
  }

  const counter = maxCount > 1 && (
    <Text variant="caption" tabular>{`${value.length} / ${maxCount}`}</Text>
  );

  return (
    <Field {...fieldProps} accessory={counter}>
      <PhotoGrid
        entries={entries}
        placeholderCount={picker.importingCount}
        getBadge={(_, index) =>
          index === 0 && value.length > 1 ? t("photos.field.cover") : undefined
        }
        onPress={setViewerIndex}
        onRemove={removePhoto}
        onAdd={picker.canPick ? picker.open : undefined}
      />
      <UploadNotice entries={entries} />
      <PhotoPicker picker={picker} excludedIds={value.map(({ id }) => id)} />
      {picker.importingCount > 0 && <ImportOverlay remainingCount={picker.importingCount} />}
      {viewerIndex !== null && (
        <PhotoViewer
          entries={entries}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
          getActions={getActions}
        />
      )}
    </Field>
  );
}

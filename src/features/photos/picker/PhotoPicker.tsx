import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";

import { AlbumPicker } from "./AlbumPicker";
import type { PhotoPickerState } from "./usePhotoPicker";

interface PhotoPickerProps {
  picker: PhotoPickerState;
  /** Offers the garage album as a source. Defaults to true. */
  includesAlbum?: boolean;
  /** The photos that the target has, which the album shows as added. */
  excludedIds?: readonly string[];
}

export function PhotoPicker({
  picker,
  includesAlbum = true,
  excludedIds = [],
}: PhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isAlbumOpen, setIsAlbumOpen] = useState(false);

  return (
    <>
      <Sheet isOpen={picker.isOpen} onClose={picker.close} title={t("photos.add")}>
        <View>
          <ListRow
            icon="camera-outline"
            title={t("photos.sources.camera")}
            onPress={() => void picker.pickFromDevice("camera")}
          />
          <ListRow
            icon="image-multiple-outline"
            title={t("photos.sources.gallery")}
            onPress={() => void picker.pickFromDevice("gallery")}
          />
          {includesAlbum && (
            <ListRow
              icon="garage-variant"
              title={t("photos.sources.album")}
              onPress={() => {
                picker.close();
                setIsAlbumOpen(true);
              }}
            />
          )}
        </View>
        <Notice plain icon="shield-check-outline" message={t("photos.privacy")} />
      </Sheet>
      {isAlbumOpen && (
        <AlbumPicker
          maxCount={picker.maxCount}
          excludedIds={excludedIds}
          onClose={() => setIsAlbumOpen(false)}
          onConfirm={(photos) => {
            setIsAlbumOpen(false);
            void picker.pickPhotos(photos);
          }}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { FullScreenOverlay } from "@/components/FullScreenOverlay";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { formatVehicleName } from "@/features/catalog/formatModelName";
import { colors, spacing } from "@/theme/tokens";

import { PhotoGrid } from "../PhotoGrid";
import { TileGrid } from "../TileGrid";
import type { ServerPhoto } from "../types";
import { AlbumTile } from "./AlbumTile";
import { useAlbumsQuery, type Album } from "./useAlbumsQuery";

const SKELETON_TILE_COUNT = 9;

interface AlbumPickerProps {
  maxCount: number;
  excludedIds: readonly string[];
  onConfirm: (photos: ServerPhoto[]) => void;
  onClose: () => void;
}

/** Chooses among the photos of the rider's vehicles, in the order they are pressed. */
export function AlbumPicker({
  maxCount,
  excludedIds,
  onConfirm,
  onClose,
}: AlbumPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useAlbumsQuery();
  const [selection, setSelection] = useState<ServerPhoto[]>([]);
  const hasAlbums = Boolean(query.data?.pages[0]?.items.length);
  const count = selection.length;

  function togglePhoto(photo: ServerPhoto): void {
    const others = selection.filter(({ id }) => id !== photo.id);
    if (others.length < count) setSelection(others);
    else if (count < maxCount) setSelection([...selection, photo]);
    else if (maxCount === 1) setSelection([photo]);
    else showToast(t("photos.album.limit", { count: maxCount }), "info");
  }

  function renderAlbum(album: Album): ReactElement {
    const name = formatVehicleName(album, i18n.language);
    return (
      <View style={styles.album}>
        <Text variant="overline" role="heading">
          {name}
        </Text>
        <TileGrid>
          {album.photos.map((photo, index) => (
            <AlbumTile
              key={photo.id}
              photo={photo}
              label={`${name}, ${t("photos.numbered", { number: index + 1 })}`}
              selectionIndex={selection.findIndex(({ id }) => id === photo.id)}
              isAdded={excludedIds.includes(photo.id)}
              onPress={() => togglePhoto(photo)}
            />
          ))}
        </TileGrid>
      </View>
    );
  }

  return (
    <FullScreenOverlay label={t("photos.album.title")} onClose={onClose}>
      <View style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.topBar}>
          <IconButton icon="close" color="text" label={t("common.close")} onPress={onClose} />
          <Text variant="heading" role="heading">
            {t("photos.album.title")}
          </Text>
        </View>
        <PagedList
          query={query}
          renderItem={renderAlbum}
          keyExtractor={({ vehicleId }) => vehicleId}
          errorTitle={t("photos.album.loadFailed")}
          extraData={selection}
          skeleton={
            <PhotoGrid entries={[]} placeholderCount={SKELETON_TILE_COUNT} onPress={onClose} />
          }
          empty={
            <EmptyView
              icon="image-multiple-outline"
              title={t("photos.album.emptyTitle")}
              message={t("photos.album.emptyMessage")}
            />
          }
        />
        {hasAlbums && (
          <View style={styles.footer}>
            <Button
              variant="filled"
              label={count > 0 ? t("photos.album.confirm", { count }) : t("photos.album.choose")}
              disabled={count === 0}
              onPress={() => onConfirm(selection)}
            />
          </View>
        )}
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  album: { gap: spacing.sm, paddingBottom: spacing.xs },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderColor: colors.divider },
});

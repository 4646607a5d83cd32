import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { SectionHeading } from "@/components/SectionHeading";
import { useConfirmation } from "@/hooks/useConfirmation";

import { PhotoGrid } from "../PhotoGrid";
import { PhotoPicker } from "../picker/PhotoPicker";
import { usePhotoPicker } from "../picker/usePhotoPicker";
import type { PhotoEntry } from "../types";
import { UploadNotice } from "../UploadNotice";
import { PhotoViewer, type ViewerAction } from "../viewer/PhotoViewer";
import type { PhotoList } from "./PhotoList";
import { usePhotoList } from "./usePhotoList";

const COLLAPSED_PHOTO_COUNT = 12;
const SKELETON_TILE_COUNT = 3;

interface PhotoListSectionProps {
  list: PhotoList;
  parentId: string;
  /** The server does not have the parent yet. */
  isParentLocal?: boolean;
  /** The count follows it: "Memories · 7 of 50". */
  title: string;
  /** Shown in the add tile of an empty list. */
  emptyMessage: string;
  /** Offers the garage album as a source. Defaults to true. */
  includesAlbum?: boolean;
  getBadge?: (entry: PhotoEntry) => string | undefined;
  /** The viewer shows these before Remove. */
  getActions?: (entry: PhotoEntry) => ViewerAction[];
}

/** A list's heading, grid, upload states, picker and viewer, as rows of a column with gaps. */
export function PhotoListSection({
  list,
  parentId,
  isParentLocal,
  title,
  emptyMessage,
  includesAlbum,
  getBadge,
  getActions,
}: PhotoListSectionProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { entries, query, addPhoto, removePhoto } = usePhotoList(list, parentId, isParentLocal);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const picker = usePhotoPicker({
    targetKey: `${list.name}.${parentId}`,
    maxCount: list.maxCount - entries.length,
    onPick(photo) {
      setIsExpanded(true);
      return addPhoto(photo);
    },
  });

  async function confirmRemoval(entry: PhotoEntry): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("photos.remove.title"),
      message: t(entry.upload ? "photos.remove.queuedMessage" : "photos.remove.message"),
      confirmLabel: t("common.remove"),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (entries.length === 1) setViewerIndex(null);
    await removePhoto(entry);
  }

  const isLoaded = query.data !== undefined;
  const isOffline = query.fetchStatus === "paused";
  const isLoading = !isLoaded && !isOffline && !query.isError;
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_PHOTO_COUNT);
  const isCollapsed = visibleEntries.length < entries.length;
  const hasEntries = entries.length > 0;
  const counts = { total: entries.length, max: list.maxCount };

  return (
    <>
      <SectionHeading
        title={isLoaded && hasEntries ? t("photos.heading", { title, ...counts }) : title}
        action={
          picker.canPick && hasEntries
            ? { label: t("common.add"), accessibilityLabel: t("photos.add"), onPress: picker.open }
            : undefined
        }
      />
      <PhotoGrid
        entries={visibleEntries}
        placeholderCount={isLoading && !hasEntries ? SKELETON_TILE_COUNT : picker.importingCount}
        getBadge={getBadge}
        emptyMessage={isLoaded ? emptyMessage : undefined}
        onPress={setViewerIndex}
        onAdd={picker.canPick && !hasEntries && !isLoading ? picker.open : undefined}
      />
      {isCollapsed && (
        <Button
          variant="neutral"
          size="small"
          label={t("photos.showAll", counts)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!isLoaded && isOffline && (
        <Notice plain icon="cloud-off-outline" message={t("photos.listOffline")} />
      )}
      {!isLoaded && !isOffline && query.isError && (
        <Notice
          tone="danger"
          message={t("photos.listFailed")}
          action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
        />
      )}
      <UploadNotice entries={entries} />
      <PhotoPicker
        picker={picker}
        includesAlbum={includesAlbum}
        excludedIds={entries.map(({ photo }) => photo.id)}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          entries={entries}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
          getActions={(entry) => [
            ...(getActions?.(entry) ?? []),
            {
              label: t("common.remove"),
              icon: "trash-can-outline",
              destructive: true,
              onPress: () => void confirmRemoval(entry),
            },
          ]}
        />
      )}
    </>
  );
}

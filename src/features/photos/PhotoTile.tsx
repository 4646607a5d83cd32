import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { PhotoImage } from "./PhotoImage";
import type { PhotoEntry } from "./types";
import { useUploadStatus, type UploadStatus } from "./upload/useUploadStatus";

const STATUS_ICONS: Record<Exclude<UploadStatus, "uploading">, IconName> = {
  waiting: "clock-outline",
  offline: "cloud-off-outline",
  failed: "alert-circle-outline",
};

interface PhotoTileProps {
  entry: PhotoEntry;
  index: number;
  badge?: string;
  onPress: () => void;
  onRemove?: () => void;
}

/** Fills its parent. */
export function PhotoTile({
  entry,
  index,
  badge,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const status = useUploadStatus(entry.upload);
  const name = t("photos.numbered", { number: index + 1 });
  const label = [name, badge, status && t(`photos.status.${status}`)].filter(Boolean).join(", ");

  return (
    <>
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        <PhotoImage photo={entry.photo} style={StyleSheet.absoluteFill} />
        {status && (
          <View style={[styles.overlay, status === "failed" && styles.failed]}>
            <View aria-hidden style={styles.status}>
              {status === "uploading" ? (
                <Spinner color="text" />
              ) : (
                <Icon name={STATUS_ICONS[status]} color={status === "failed" ? "danger" : "text"} />
              )}
            </View>
          </View>
        )}
        {badge && !status ? (
          <View style={styles.badge}>
            <Text variant="small" color="text" numberOfLines={1}>
              {badge}
            </Text>
          </View>
        ) : null}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t("common.removeItem", { label: name })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color="text" />
          </View>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { ...StyleSheet.absoluteFill, borderRadius: radii.control, overflow: "hidden" },
  overlay: {
    flex: 1,
    justifyContent: "flex-end",
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  failed: { borderWidth: 2, borderColor: colors.danger, padding: spacing.xs - 2 },
  status: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 16,
    backgroundColor: colors.scrim,
  },
  badge: {
    position: "absolute",
    bottom: spacing.xs,
    left: spacing.xs,
    maxWidth: "90%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
  },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: 12, backgroundColor: colors.scrim },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Card } from "./Card";
import { Skeleton } from "./Skeleton";

interface SkeletonListProps {
  /** `row` has a thumbnail beside two lines; `card` has a picture above them. */
  shape?: "row" | "card";
  count?: number;
  thumbnailSize?: number;
}

export function SkeletonList({
  shape = "row",
  count = shape === "row" ? 4 : 2,
  thumbnailSize = 52,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padded={false} style={shape === "row" && styles.row}>
          {shape === "row" ? (
            <Skeleton width={thumbnailSize} height={thumbnailSize} />
          ) : (
            <Skeleton height={180} style={styles.picture} />
          )}
          <View style={[styles.lines, shape === "card" && styles.cardLines]}>
            <Skeleton width="62%" />
            <Skeleton width="36%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  picture: { borderRadius: 0 },
  lines: { flexGrow: 1, gap: spacing.sm },
  cardLines: { padding: spacing.lg },
});

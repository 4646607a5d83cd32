import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { PhotoImage } from "@/features/photos/PhotoImage";
import { useFormat } from "@/hooks/useFormat";
import { useIsNarrowLayout } from "@/hooks/useIsNarrowLayout";
import { colors, radii, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import { AccidentTag } from "./AccidentTag";
import { formatListingName } from "./formatListingName";
import type { ListingSummary } from "./types";

export function ListingCard({ listing }: { listing: ListingSummary }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();
  const { coverPhoto, moderationState } = listing;
  const figures = [
    t("market.year", { year: listing.year }),
    `${formatNumber(listing.mileageKm)} ${t("common.units.km")}`,
  ];
  const region = t(`common.regions.${listing.region}`);
  const details = isNarrow
    ? `${joinDetails(figures)}\n${region}`
    : joinDetails([...figures, region]);

  return (
    <Card
      padded={false}
      style={styles.card}
      onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
    >
      <View style={[styles.photo, isNarrow && styles.narrowPhoto]}>
        {coverPhoto && <PhotoImage photo={coverPhoto} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatListingName(listing, i18n.language)}
        </Text>
        <Text variant="caption">{details}</Text>
        <Text variant="heading" tabular style={styles.price}>
          {format.price(listing.priceKrw)}
        </Text>
        <View style={styles.tags}>
          {moderationState === "visible" ? (
            <AccidentTag declaration={listing.accidentDeclaration} />
          ) : (
            <Tag tone="danger" label={t(`market.moderationTags.${moderationState}`)} />
          )}
          {listing.serviceRecordCount > 0 && (
            <Tag
              tone="accent"
              label={t("maintenance.service.recordCount", { count: listing.serviceRecordCount })}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  photo: {
    width: "36%",
    maxWidth: 160,
    aspectRatio: 6 / 5,
    borderRadius: radii.control,
    overflow: "hidden",
    backgroundColor: colors.cardRaised,
  },
  narrowPhoto: { width: "30%", aspectRatio: 1 },
  text: { flex: 1, gap: 2 },
  price: { fontSize: 18, fontWeight: "600" },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: 2 },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Figure } from "@/components/Figure";
import { Text } from "@/components/Text";
import { AuthorAvatar } from "@/features/moderation/AuthorAvatar";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/joinDetails";

import { formatListingName } from "../formatListingName";
import type { Listing } from "../types";

/** The name, the price, the key figures and the seller. */
export function ListingOverview({ listing }: { listing: Listing }): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { seller, createdAt, updatedAt } = listing;
  const times = [format.relativeTime(createdAt)];
  if (updatedAt !== createdAt) times.push(t("market.detail.edited"));

  return (
    <>
      <View>
        <Text variant="title" role="heading" selectable>
          {formatListingName(listing, i18n.language)}
        </Text>
        <Figure size="large" value={format.price(listing.priceKrw)} />
      </View>
      <Card style={styles.card}>
        <View style={styles.figures}>
          <Figure size="small" label={t("market.fields.year")} value={String(listing.year)} />
          <Figure
            size="small"
            label={t("market.fields.mileage")}
            value={formatNumber(listing.mileageKm)}
            unit={t("common.units.km")}
          />
          <Figure
            size="small"
            label={t("common.region")}
            value={t(`common.regions.${listing.region}`)}
          />
        </View>
        <Divider />
        <View style={styles.seller}>
          <AuthorAvatar author={seller} />
          <View style={styles.sellerText}>
            <Text variant="label" aria-label={`${t("market.detail.seller")}: ${seller.nickname}`}>
              {seller.nickname}
            </Text>
            <Text variant="caption">{joinDetails(times)}</Text>
          </View>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  seller: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  sellerText: { flex: 1 },
});

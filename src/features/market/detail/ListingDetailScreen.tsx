import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccountId } from "@/api/ApiContext";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";
import { ContentMenu } from "@/features/moderation/ContentMenu";
import { ModerationNotice } from "@/features/moderation/ModerationNotice";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { spacing } from "@/theme/tokens";

import { listingKeys } from "../queries";
import type { Listing } from "../types";
import { CatalogSection } from "./CatalogSection";
import { ListingHistory } from "./ListingHistory";
import { ListingOverview } from "./ListingOverview";
import { PhotoGallery } from "./PhotoGallery";
import { SellerActions } from "./SellerActions";

export function ListingDetailScreen({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const queryClient = useQueryClient();
  const isSeller = useAccountId() === listing.sellerId;

  return (
    <Screen
      title={t("market.detail.title")}
      padded={false}
      onRefresh={() => queryClient.refetchQueries({ queryKey: listingKeys.getDetail(listing.id) })}
      actions={
        !isSeller && (
          <ContentMenu
            contentType="listing"
            contentId={listing.id}
            author={listing.seller}
            label={t("market.detail.menu")}
            ownItems={[]}
            onBlocked={goBackIfFocused}
          />
        )
      }
      footer={isSeller && <SellerActions listing={listing} />}
    >
      {/* A new key returns the gallery to the cover after an edit. */}
      <PhotoGallery key={listing.updatedAt} photos={listing.photos} />
      <View style={styles.content}>
        <ModerationNotice content={listing} />
        <ListingOverview listing={listing} />
        <Notice icon="shield-alert-outline" message={t("market.detail.noPayment")} />
        {listing.description ? (
          <>
            <SectionHeading title={t("market.fields.description")} />
            <Text selectable>{listing.description}</Text>
          </>
        ) : null}
        <ListingHistory listing={listing} />
        {listing.catalogModel && <CatalogSection model={listing.catalogModel} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

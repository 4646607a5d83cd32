import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { spacing } from "@/theme/tokens";

import { useDeleteListingMutation } from "../mutations";
import type { Listing } from "../types";

export function SellerActions({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const deletion = useDeleteListingMutation(listing.id);

  function confirmAndDelete(): void {
    runConfirmedAction({
      title: t("market.deletion.title"),
      message: t("market.deletion.message"),
      confirmLabel: t("common.delete"),
      destructive: true,
      run: deletion.mutateAsync,
      successMessage: t("market.deletion.done"),
      onSuccess: goBackIfFocused,
    });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="danger"
        label={t("common.delete")}
        loading={deletion.isPending}
        disabled={!isOnline}
        onPress={confirmAndDelete}
        style={styles.button}
      />
      <Button
        variant="filled"
        label={t("common.edit")}
        disabled={!isOnline || deletion.isPending || listing.moderationState !== "visible"}
        onPress={() => navigation.navigate("EditListing", { listingId: listing.id })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});

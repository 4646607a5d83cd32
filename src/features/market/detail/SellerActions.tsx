import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { spacing } from "@/theme/tokens";

import { useDeleteListingMutation } from "../mutations";
import type { Listing } from "../types";

export function SellerActions({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteListingMutation(listing.id);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("market.deletion.title"),
      message: t("market.deletion.message"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync();
      showToast(t("market.deletion.done"));
      goBackIfFocused();
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (
    <View style={styles.row}>
      <Button
        variant="danger"
        label={t("common.delete")}
        loading={deletion.isPending}
        disabled={!isOnline}
        onPress={() => void confirmAndDelete()}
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

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { MenuItem } from "@/components/OverflowMenu";
import { showToast } from "@/components/showToast";
import { useOwnedVehicles } from "@/features/garage/queries";
import { spacing } from "@/theme/tokens";

import { useChooseVehicleMutation, useChosenVehicleQuery } from "./chosenVehicle";
import { findWidgetVehicle } from "./getWidgetContent";
import { WidgetSheet } from "./WidgetSheet";

interface WidgetSlots {
  menuItem: MenuItem;
  /** Marks the vehicle that the widget shows. Null for the other vehicles. */
  card: ReactNode;
}

/** What Vehicle Detail shows of the widget. */
export function useWidgetSlots(vehicleId: string): WidgetSlots {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: chosenVehicleId = null, isPending } = useChosenVehicleQuery();
  const chooseVehicle = useChooseVehicleMutation();
  const widgetVehicle = findWidgetVehicle(useOwnedVehicles(), chosenVehicleId);

  const menuItem: MenuItem = {
    label: t("widget.choose"),
    icon: "widgets-outline",
    onPress: () =>
      chooseVehicle.mutate(vehicleId, {
        onSuccess: () => setIsSheetOpen(true),
        onError: () => showToast(t("widget.chooseFailed"), "error"),
      }),
  };
  if (isPending || widgetVehicle?.id !== vehicleId) return { menuItem, card: null };

  const card = (
    <Card style={styles.card}>
      <ListRow
        leading={<Icon name="widgets" size={22} color="accent" />}
        title={t("widget.mark.title")}
        subtitle={t("widget.mark.subtitle")}
        onPress={() => setIsSheetOpen(true)}
      />
      <WidgetSheet
        vehicle={widgetVehicle}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
  return { menuItem, card };
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});

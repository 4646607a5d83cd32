import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import type { RideVehicle } from "@/features/recording/Recorder";
import { spacing } from "@/theme/tokens";

import { getWidgetContent } from "./getWidgetContent";
import { WidgetPicture } from "./WidgetPicture";

interface WidgetSheetProps {
  vehicle: RideVehicle;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the widget with `vehicle`, and how to add it to the home screen. */
export function WidgetSheet({ vehicle, isOpen, onClose }: WidgetSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = { ownedVehicles: [vehicle], chosenVehicleId: vehicle.id, activeRide: null };
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("widget.sheet.title")}>
      <View style={styles.picture}>
        <WidgetPicture content={getWidgetContent(account, t)} />
      </View>
      <Text>{t("widget.sheet.message")}</Text>
      <Notice
        plain
        icon="gesture-tap-hold"
        message={t(Platform.OS === "ios" ? "widget.sheet.addOnIos" : "widget.sheet.addOnAndroid")}
      />
      <Button variant="filled" label={t("widget.sheet.close")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", paddingVertical: spacing.xs },
});

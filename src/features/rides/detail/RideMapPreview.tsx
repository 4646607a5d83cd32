import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { spacing } from "@/theme/tokens";

import { RideRouteMap } from "../RideRouteMap";
import type { RideDetail } from "../types";

const WINDOW_HEIGHT_RATIO = 0.3;

export function RideMapPreview({ ride }: { ride: RideDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  return (
    <View>
      <RideRouteMap ride={ride} style={{ height }} />
      {Boolean(ride.pointCount) && (
        <IconButton
          variant="outlined"
          icon="arrow-expand"
          label={t("rides.detail.openMap")}
          onPress={() => navigation.navigate("RideMap", { rideId: ride.id })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: spacing.lg, bottom: spacing.md },
});

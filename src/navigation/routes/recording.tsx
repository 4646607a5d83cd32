import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useOwnedVehicles, useVehiclesQuery } from "@/features/garage/queries";
import { VehicleImage } from "@/features/garage/VehicleImage";
import { LiveRideScreen } from "@/features/recording/live/LiveRideScreen";
import { useStartConfirmation } from "@/features/rides/useStartConfirmation";

function LiveRideRoute({
  route,
}: StaticScreenProps<{ vehicleId?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const vehiclesQuery = useVehiclesQuery();
  const vehicles = useOwnedVehicles();
  const confirmStart = useStartConfirmation();

  return (
    <LiveRideScreen
      vehicleId={route.params?.vehicleId}
      vehicles={vehicles}
      confirmStart={confirmStart}
      vehiclesQuery={vehiclesQuery}
      renderVehicleImage={(vehicle) => (
        <VehicleImage vehicle={vehicle} variant="cover" style={styles.image} />
      )}
      onAddVehicle={() => navigation.navigate("AddVehicle", { kind: "owned" })}
    />
  );
}

export const recordingScreens = {
  LiveRide: { screen: LiveRideRoute, options: { animation: "slide_from_bottom" } },
} as const;

const styles = StyleSheet.create({
  image: { width: "100%", aspectRatio: 16 / 9 },
});

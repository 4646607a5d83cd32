import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useGpxExportItem } from "@/features/exports/useGpxExportItem";
import { RideReminders } from "@/features/maintenance/reminders/RideReminders";
import { CropRideScreen } from "@/features/rides/crop/CropRideScreen";
import { RideDetailScreen } from "@/features/rides/detail/RideDetailScreen";
import { RidePhotos } from "@/features/rides/detail/RidePhotos";
import { EditRideScreen } from "@/features/rides/EditRideScreen";
import { MyRidesScreen } from "@/features/rides/MyRidesScreen";
import { RideMapScreen } from "@/features/rides/RideMapScreen";
import { useShareSlots } from "@/features/sharing/useShareSlots";

type RideRouteProps = StaticScreenProps<{ rideId: string }>;

function RideDetailRoute({ route }: RideRouteProps): ReactElement {
  const { rideId } = route.params;
  const shareSlots = useShareSlots(rideId);
  const exportItem = useGpxExportItem(rideId);
  return (
    <RideDetailScreen
      rideId={rideId}
      reminder={<RideReminders rideId={rideId} />}
      photos={<RidePhotos rideId={rideId} />}
      {...shareSlots}
      menuItems={[exportItem, ...(shareSlots.menuItems ?? [])]}
    />
  );
}

function EditRideRoute({ route }: RideRouteProps): ReactElement {
  return <EditRideScreen rideId={route.params.rideId} />;
}

function CropRideRoute({ route }: RideRouteProps): ReactElement {
  return <CropRideScreen rideId={route.params.rideId} />;
}

function RideMapRoute({ route }: RideRouteProps): ReactElement {
  return <RideMapScreen rideId={route.params.rideId} />;
}

function MyRidesRoute({
  route,
}: StaticScreenProps<{ vehicleId?: string } | undefined>): ReactElement {
  return <MyRidesScreen initialVehicleId={route.params?.vehicleId} />;
}

export const ridesScreens = {
  RideDetail: { screen: RideDetailRoute },
  EditRide: { screen: EditRideRoute },
  // The swipe to go back would take a drag of the start handle.
  CropRide: { screen: CropRideRoute, options: { gestureEnabled: false } },
  RideMap: { screen: RideMapRoute },
  MyRides: { screen: MyRidesRoute },
};

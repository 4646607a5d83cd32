import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAccountId } from "@/api/ApiContext";
import { VehicleLoader } from "@/features/garage/VehicleLoader";
import { MarketScreen } from "@/features/market/browse/MarketScreen";
import { ListingDetailScreen } from "@/features/market/detail/ListingDetailScreen";
import { CreateListingScreen } from "@/features/market/form/CreateListingScreen";
import { EditListingScreen } from "@/features/market/form/EditListingScreen";
import { ListingLoader } from "@/features/market/ListingLoader";
import { MyListingsScreen } from "@/features/market/MyListingsScreen";

export function MarketRoute(): ReactElement {
  return <MarketScreen />;
}

function ListingDetailRoute({ route }: StaticScreenProps<{ listingId: string }>): ReactElement {
  return (
    <ListingLoader listingId={route.params.listingId}>
      {(listing) => <ListingDetailScreen listing={listing} />}
    </ListingLoader>
  );
}

function EditListingRoute({ route }: StaticScreenProps<{ listingId: string }>): ReactElement {
  return (
    <ListingLoader listingId={route.params.listingId}>
      {(listing) => <EditListingScreen listing={listing} />}
    </ListingLoader>
  );
}

function CreateListingRoute({
  route,
}: StaticScreenProps<{ vehicleId?: string }>): ReactElement | null {
  const accountId = useAccountId();
  const { vehicleId } = route.params;
  if (!accountId) return null;
  if (!vehicleId) return <CreateListingScreen accountId={accountId} />;
  return (
    <VehicleLoader vehicleId={vehicleId}>
      {(vehicle) => <CreateListingScreen accountId={accountId} vehicle={vehicle} />}
    </VehicleLoader>
  );
}

export const marketScreens = {
  ListingDetail: ListingDetailRoute,
  CreateListing: CreateListingRoute,
  EditListing: EditListingRoute,
  MyListings: MyListingsScreen,
};

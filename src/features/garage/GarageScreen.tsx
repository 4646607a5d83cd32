import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { toSinglePageQuery } from "@/components/toSinglePageQuery";

import { OwnedVehicleCard } from "./OwnedVehicleCard";
import { useOwnedVehicles, useVehiclesQuery } from "./queries";
import { useSelectedVehicle } from "./useSelectedVehicle";

export function GarageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useAccountId() === null;
  const query = useVehiclesQuery();
  const vehicles = useOwnedVehicles();
  const selectedId = useSelectedVehicle().vehicle?.id;
  const addVehicle = (): void => navigation.navigate("AddVehicle", { kind: "owned" });

  if (isGuest) {
    return (
      <Screen largeTitle title={t("garage.title")}>
        <EmptyView
          icon="garage-variant"
          title={t("garage.guest.title")}
          message={t("garage.guest.message")}
          action={{
            label: t("garage.guest.signIn"),
            variant: "filled",
            onPress: () => navigation.navigate("SignIn"),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      largeTitle
      title={t("garage.title")}
      scrollable={false}
      actions={<IconButton icon="plus" label={t("common.add")} onPress={addVehicle} />}
    >
      <PagedList
        query={toSinglePageQuery(query)}
        items={vehicles}
        keyExtractor={({ id }) => id}
        renderItem={(vehicle) => (
          <OwnedVehicleCard
            vehicle={vehicle}
            isSelected={vehicle.id === selectedId}
            onPress={() => navigation.navigate("EditVehicle", { vehicleId: vehicle.id })}
          />
        )}
        skeleton={<SkeletonList shape="card" />}
        errorTitle={t("garage.loadFailed")}
        empty={
          <EmptyView
            icon="garage-variant"
            title={t("garage.empty.owned.title")}
            message={t("garage.empty.owned.message")}
            action={{
              label: t("garage.add.owned"),
              icon: "plus",
              variant: "filled",
              onPress: addVehicle,
            }}
          />
        }
      />
    </Screen>
  );
}

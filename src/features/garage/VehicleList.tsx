import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MotorcycleCategory } from "@/api/motorcycleCategories";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { EmptyView } from "@/components/EmptyView";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";
import { toSinglePageQuery } from "@/components/toSinglePageQuery";

import { filterVehicles } from "./filterVehicles";
import { InterestedVehicleCard } from "./interested/InterestedVehicleCard";
import { OwnedVehicleCard } from "./OwnedVehicleCard";
import { useVehiclesQuery, type Vehicle, type VehicleKind } from "./queries";
import { useSelectedVehicle } from "./useSelectedVehicle";

interface VehicleListProps {
  kind: VehicleKind;
  onAdd: () => void;
}

export function VehicleList({ kind, onAdd }: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVehiclesQuery();
  const selectedId = useSelectedVehicle().vehicle?.id;
  const [requestedCategory, setRequestedCategory] = useState<MotorcycleCategory | null>(null);
  const vehicles = query.data?.filter((vehicle) => vehicle.kind === kind) ?? [];
  const { categories, activeCategory, matches } = filterVehicles(vehicles, requestedCategory);

  function renderCard(vehicle: Vehicle): ReactElement {
    const openDetail = (): void => navigation.navigate("VehicleDetail", { vehicleId: vehicle.id });
    return kind === "owned" ? (
      <OwnedVehicleCard
        vehicle={vehicle}
        isSelected={vehicle.id === selectedId}
        onPress={openDetail}
      />
    ) : (
      <InterestedVehicleCard vehicle={vehicle} onPress={openDetail} />
    );
  }

  const categoryChips = vehicles.length > 1 && categories.length > 0 && (
    <ChipRow>
      {[null, ...categories].map((category) => (
        <Chip
          key={category ?? "all"}
          label={t(category ? `common.motorcycleCategories.${category}` : "common.all")}
          selected={category === activeCategory}
          onPress={() => setRequestedCategory(category)}
        />
      ))}
    </ChipRow>
  );

  const priceNotice = kind === "interested" &&
    matches.some(({ catalogModel }) => catalogModel?.refPriceKrw) && (
      <Notice plain message={t("catalog.priceNotice")} />
    );

  return (
    <PagedList
      query={toSinglePageQuery(query)}
      items={matches}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      header={
        (categoryChips || priceNotice) && (
          <>
            {categoryChips}
            {priceNotice}
          </>
        )
      }
      skeleton={<SkeletonList shape={kind === "owned" ? "card" : "row"} />}
      errorTitle={t("garage.loadFailed")}
      empty={
        <EmptyView
          icon={kind === "owned" ? "garage-variant" : "heart-outline"}
          title={t(`garage.empty.${kind}.title`)}
          message={t(`garage.empty.${kind}.message`)}
          action={{
            label: t(`garage.add.${kind}`),
            icon: "plus",
            variant: "filled",
            onPress: onAdd,
          }}
        />
      }
    />
  );
}

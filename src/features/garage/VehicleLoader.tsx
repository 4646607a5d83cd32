import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundView } from "@/components/NotFoundView";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";

import { useVehiclesQuery, type Vehicle } from "./queries";

interface VehicleLoaderProps {
  vehicleId: string;
  /** Renders the whole screen. */
  children: (vehicle: Vehicle) => ReactElement;
}

/** Finds a screen's vehicle in the garage, or shows the loading, failed or not-found screen. */
export function VehicleLoader({ vehicleId, children }: VehicleLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useVehiclesQuery();
  const vehicle = query.data?.find(({ id }) => id === vehicleId);
  if (vehicle) return children(vehicle);

  return (
    <Screen title="">
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" count={1} />}
        errorTitle={t("garage.loadFailed")}
      >
        {() => (
          <NotFoundView title={t("garage.notFound.title")} message={t("garage.notFound.message")} />
        )}
      </QueryView>
    </Screen>
  );
}

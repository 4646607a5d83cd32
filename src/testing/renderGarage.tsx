import type { ReactElement } from "react";

import type { Vehicle } from "@/features/garage/queries";
import { VehicleLoader } from "@/features/garage/VehicleLoader";

import { installFakeVehicles } from "./fakeVehicles";
import { createFakeApi, renderScreen, type RenderOptions } from "./render";

type GarageTestApp = Awaited<ReturnType<typeof renderScreen>> & { vehicles: Map<string, Vehicle> };

/** Renders a screen against a fake server that has `initialVehicles`. */
export async function renderWithVehicles(
  element: ReactElement,
  initialVehicles: Vehicle[] = [],
  options: RenderOptions = {},
): Promise<GarageTestApp> {
  const api = options.api ?? createFakeApi();
  const vehicles = installFakeVehicles(api, initialVehicles);
  return { ...(await renderScreen(element, { ...options, api })), vehicles };
}

/** Renders one vehicle's screen as its route does. */
export function renderVehicleScreen(
  vehicle: Vehicle,
  renderContent: (vehicle: Vehicle) => ReactElement,
): Promise<GarageTestApp> {
  return renderWithVehicles(<VehicleLoader vehicleId={vehicle.id}>{renderContent}</VehicleLoader>, [
    vehicle,
  ]);
}

import type { TFunction } from "i18next";

import type { RideVehicle } from "@/features/recording/Recorder";
import type { WidgetContent } from "@/services/widget";

import { createRideUrl } from "./rideLink";

export interface WidgetAccount {
  /** Oldest first. Undefined until the garage has loaded for the first time. */
  ownedVehicles: readonly RideVehicle[] | undefined;
  chosenVehicleId: string | null;
  activeRide: { vehicle: RideVehicle; isPaused: boolean } | null;
}

/** The chosen vehicle while the rider owns it, or else the oldest. */
export function findWidgetVehicle(
  ownedVehicles: readonly RideVehicle[],
  chosenVehicleId: string | null,
): RideVehicle | undefined {
  return ownedVehicles.find(({ id }) => id === chosenVehicleId) ?? ownedVehicles[0];
}

/** Decides what every widget shows. `account` is null while signed out. */
export function getWidgetContent(account: WidgetAccount | null, t: TFunction): WidgetContent {
  const defaults = { caption: "Hairpin", buttonLabel: t("widget.ride"), url: createRideUrl() };
  if (!account) {
    return { ...defaults, title: t("widget.signedOut"), buttonLabel: t("widget.signIn") };
  }

  const { ownedVehicles, chosenVehicleId, activeRide } = account;
  if (activeRide) {
    const { vehicle, isPaused } = activeRide;
    return {
      caption: t(isPaused ? "widget.paused" : "widget.recording"),
      title: (ownedVehicles?.find(({ id }) => id === vehicle.id) ?? vehicle).name,
      buttonLabel: t("widget.returnToRide"),
      url: createRideUrl(vehicle.id),
    };
  }
  if (!ownedVehicles) return { ...defaults, title: t("widget.ready") };

  const vehicle = findWidgetVehicle(ownedVehicles, chosenVehicleId);
  return vehicle
    ? { ...defaults, title: vehicle.name, url: createRideUrl(vehicle.id) }
    : { ...defaults, title: t("widget.emptyGarage"), buttonLabel: t("widget.addVehicle") };
}

import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId, useSession } from "@/api/ApiContext";
import { useOwnedVehicles, useVehiclesQuery } from "@/features/garage/queries";
import { useActiveVehicleId, useRecorderState } from "@/features/recording/RecorderContext";
import { useServices } from "@/services/ServicesContext";

import { deleteChosenVehicle, useChosenVehicleQuery } from "./chosenVehicle";
import { getWidgetContent, type WidgetAccount } from "./getWidgetContent";

function useActiveRide(): WidgetAccount["activeRide"] {
  const id = useActiveVehicleId();
  const name = useRecorderState(({ ride }) => ride?.vehicleName ?? "");
  const isPaused = useRecorderState(({ ride }) => ride?.state === "paused");
  return id ? { vehicle: { id, name }, isPaused } : null;
}

/** Keeps the widget up to date with the account, the garage, the active ride and the language. */
export function WidgetSync(): null {
  const { t } = useTranslation();
  const { database, updateWidget, reportError } = useServices();
  const session = useSession();
  const isSignedIn = useAccountId() !== null;
  const hasLoadedGarage = useVehiclesQuery().data !== undefined;
  const ownedVehicles = useOwnedVehicles();
  const { data: chosenVehicleId = null, isPending } = useChosenVehicleQuery();
  const activeRide = useActiveRide();

  const account = {
    ownedVehicles: hasLoadedGarage ? ownedVehicles : undefined,
    chosenVehicleId,
    activeRide,
  };
  const { caption, title, buttonLabel, url } = getWidgetContent(isSignedIn ? account : null, t);
  const isReadingChoice = isSignedIn && isPending;

  useEffect(() => {
    if (!isReadingChoice) updateWidget({ caption, title, buttonLabel, url }).catch(reportError);
  }, [isReadingChoice, caption, title, buttonLabel, url, updateWidget, reportError]);

  useEffect(
    () =>
      session.subscribeToAccount((_, previousAccountId) => {
        if (previousAccountId) deleteChosenVehicle(database, previousAccountId).catch(reportError);
      }),
    [session, database, reportError],
  );

  return null;
}

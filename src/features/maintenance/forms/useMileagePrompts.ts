import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { hasErrorCode } from "@/api/errors";
import { showToast } from "@/components/showToast";
import type { Vehicle } from "@/features/garage/queries";
import { findActiveRide } from "@/features/recording/localRides";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useServices } from "@/services/ServicesContext";

import { formatKm } from "../formatMaintenance";
import { useOdometerReadingMutation } from "../mutations";
import type { Reading } from "../types";

type SaveEntry<Request> = (request: Request & { isJumpConfirmed?: boolean }) => Promise<unknown>;

interface MileagePrompts {
  /** After a `mileage_jump` error, asks the rider and then saves again or rethrows it. */
  saveWithJumpPrompt: <Request extends Reading>(
    saveEntry: SaveEntry<Request>,
    request: Request,
  ) => Promise<void>;
  /** Offers to raise the vehicle's mileage to a saved entry's. */
  offerMileageUpdate: (entry: Reading) => Promise<void>;
}

export function useMileagePrompts(vehicle: Vehicle): MileagePrompts {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const { database } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: applyReading } = useOdometerReadingMutation(vehicle.id);

  return {
    async saveWithJumpPrompt(saveEntry, request) {
      try {
        await saveEntry(request);
      } catch (error) {
        if (!hasErrorCode(error, "mileage_jump")) throw error;
        const isConfirmed = await requestConfirmation({
          title: t("maintenance.jump.title", { mileage: formatKm(request.mileageKm, t) }),
          message: t("maintenance.jump.message"),
          confirmLabel: t("maintenance.jump.confirm"),
          cancelLabel: t("maintenance.jump.cancel"),
        });
        if (!isConfirmed) throw error;
        await saveEntry({ ...request, isJumpConfirmed: true });
      }
    },

    async offerMileageUpdate({ occurredOn, mileageKm }) {
      if (mileageKm <= vehicle.mileageKm) return;
      // A reading during a ride includes part of it, and the whole ride is added when it ends.
      const activeRide = accountId ? await findActiveRide(database, accountId) : null;
      if (activeRide?.vehicleId === vehicle.id) return;

      const isConfirmed = await requestConfirmation({
        title: t("maintenance.odometer.title"),
        message: t("maintenance.odometer.message", {
          mileage: formatKm(mileageKm, t),
          current: formatKm(vehicle.mileageKm, t),
        }),
        confirmLabel: t("maintenance.odometer.confirm"),
        cancelLabel: t("maintenance.odometer.cancel"),
      });
      if (!isConfirmed) return;
      try {
        // The server replaces the end of today with the current time.
        const readAt = endOfDay(parseISO(occurredOn)).toISOString();
        const updated = await applyReading({ mileageKm, readAt });
        showToast(t("maintenance.odometer.updated", { mileage: formatKm(updated.mileageKm, t) }));
      } catch {
        showToast(t("maintenance.odometer.failed"), "error");
      }
    },
  };
}

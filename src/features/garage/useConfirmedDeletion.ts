import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";
import { useConfirmation } from "@/hooks/useConfirmation";

import { useDeleteVehicleMutation } from "./mutations";
import type { Vehicle } from "./queries";

/** Returns a function that asks, deletes and reports. It resolves to true once the vehicle is gone. */
export function useConfirmedDeletion(): (vehicle: Vehicle) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const deleteVehicle = useDeleteVehicleMutation();

  return async ({ id, kind, name }) => {
    const isConfirmed = await requestConfirmation({
      title: t("garage.deletion.title", { name }),
      message: t(`garage.deletion.${kind}`),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deleteVehicle.mutateAsync(id);
      showToast(t("garage.deletion.done", { name }));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), "error");
      return false;
    }
  };
}

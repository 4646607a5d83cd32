import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "@/hooks/useConfirmedAction";

import { useDeleteVehicleMutation } from "./mutations";
import type { Vehicle } from "./queries";

/** Returns a function that asks, deletes and reports. */
export function useConfirmedDeletion(onDeleted?: () => void): (vehicle: Vehicle) => void {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const deleteVehicle = useDeleteVehicleMutation();

  return ({ id, kind, name }) =>
    runConfirmedAction({
      title: t("garage.deletion.title", { name }),
      message: t(`garage.deletion.${kind}`),
      confirmLabel: t("common.delete"),
      destructive: true,
      run: () => deleteVehicle.mutateAsync(id),
      successMessage: t("garage.deletion.done", { name }),
      onSuccess: onDeleted,
    });
}

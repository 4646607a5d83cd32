import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/showToast";
import type { CatalogModel } from "@/features/catalog/queries";
import { useRequireAccount } from "@/hooks/useRequireAccount";

import { useDeleteVehicleMutation } from "../mutations";
import { useVehiclesQuery } from "../queries";
import { useConfirmedDeletion } from "../useConfirmedDeletion";
import { useAddInterestedModel } from "./useAddInterestedModel";

/** The heart on the catalogue's screens, which adds a model to Interested or removes it. */
export function InterestedToggle({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requireAccount = useRequireAccount();
  const getErrorMessage = useErrorMessage();
  const addModel = useAddInterestedModel();
  const deleteVehicle = useDeleteVehicleMutation();
  const confirmAndDelete = useConfirmedDeletion();
  const vehicle = useVehiclesQuery().data?.find(
    ({ kind, modelId }) => kind === "interested" && modelId === model.id,
  );

  function handlePress(): void {
    if (!vehicle) {
      requireAccount(() => void addModel(model));
    } else if (vehicle.signaturePhoto) {
      // Removing the model would also delete its album.
      confirmAndDelete(vehicle);
    } else {
      deleteVehicle.mutate(vehicle.id, {
        onError: (error) => showToast(getErrorMessage(error), "error"),
      });
    }
  }

  return (
    <IconButton
      icon={vehicle ? "heart" : "heart-outline"}
      label={t(vehicle ? "garage.interested.remove" : "garage.interested.add", {
        name: model.name,
      })}
      selected={vehicle !== undefined}
      disabled={!isOnline}
      onPress={handlePress}
    />
  );
}

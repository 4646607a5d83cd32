import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";
import { formatModelName } from "@/features/catalog/formatModelName";
import type { CatalogModel } from "@/features/catalog/queries";

import { useCreateVehicleMutation } from "../mutations";

/** Returns a function that adds a model and reports the result. The server ignores a repeat. */
export function useAddInterestedModel(): (model: CatalogModel) => Promise<void> {
  const { t, i18n } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const createVehicle = useCreateVehicleMutation();

  return async (model) => {
    try {
      await createVehicle.mutateAsync({
        id: randomUUID(),
        kind: "interested",
        modelId: model.id,
      });
      showToast(t("garage.added.interested", { name: formatModelName(model, i18n.language) }));
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  };
}

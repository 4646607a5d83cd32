import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { modelKeys, type CatalogModel } from "./queries";

/** Returns a function that opens Model Detail with no loading state, also offline. */
export function useOpenModel(): (model: CatalogModel) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (model) => {
    // An updatedAt of 0 marks the copy as stale, so that the screen still refetches it.
    queryClient.setQueryData(modelKeys.getDetail(model.id), model, { updatedAt: 0 });
    navigation.navigate("ModelDetail", { modelId: model.id });
  };
}

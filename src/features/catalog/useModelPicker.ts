import { useNavigation } from "@react-navigation/native";

import type { CatalogModel } from "./queries";

/** Each handler runs after the picker has closed. Neither runs if the rider goes back. */
export interface ModelPickerRequest {
  onPick: (model: CatalogModel) => void;
  /** Adds an "Enter it by hand" button, and receives the text that the rider searched for. */
  onEnterManually?: (searchText: string) => void;
}

// Navigation parameters must be serializable, so the handlers wait here.
let pendingRequest: ModelPickerRequest | null = null;

/** Returns and forgets the request, so that a double tap picks once. */
export function takeModelPickerRequest(): ModelPickerRequest | null {
  const request = pendingRequest;
  pendingRequest = null;
  return request;
}

/** Returns a function that opens Catalogue Search in picker mode. */
export function useModelPicker(): (request: ModelPickerRequest) => void {
  const navigation = useNavigation();
  return (request) => {
    pendingRequest = request;
    navigation.navigate("ModelPicker", { allowsManualEntry: Boolean(request.onEnterManually) });
  };
}

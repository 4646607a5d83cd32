import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";

import { ModelBrowser } from "./search/ModelBrowser";
import { takeModelPickerRequest, type ModelPickerRequest } from "./useModelPicker";

interface ModelPickerScreenProps {
  allowsManualEntry: boolean;
}

export function ModelPickerScreen({ allowsManualEntry }: ModelPickerScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function closePicker(answerRequest: (request: ModelPickerRequest) => void): void {
    const request = takeModelPickerRequest();
    if (request) {
      navigation.goBack();
      answerRequest(request);
    }
  }

  return (
    <ModelBrowser
      title={t("catalog.picker.title")}
      onPressModel={(model) => closePicker((request) => request.onPick(model))}
      renderFooter={(searchText) =>
        allowsManualEntry && (
          <Button
            icon="pencil-outline"
            label={t("catalog.picker.enterManually")}
            onPress={() => closePicker((request) => request.onEnterManually?.(searchText))}
          />
        )
      }
    />
  );
}

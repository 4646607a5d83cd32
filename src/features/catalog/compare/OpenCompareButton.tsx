import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/Button";

import { useComparedModels } from "./CompareContext";
import { MAX_COMPARED_MODELS, MIN_COMPARED_MODELS } from "./compareStore";

/** Reads "Compare 3 of 4", for a screen's footer. */
export function OpenCompareButton({ style }: Pick<ButtonProps, "style">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modelCount = useComparedModels().length;
  return (
    <Button
      variant={modelCount >= MIN_COMPARED_MODELS ? "filled" : "outlined"}
      icon="compare-horizontal"
      label={t("catalog.compare.open", { modelCount, max: MAX_COMPARED_MODELS })}
      // Compare and Model Detail open each other; `pop` returns instead of stacking a second copy.
      onPress={() => navigation.navigate("Compare", undefined, { pop: true })}
      style={style}
    />
  );
}

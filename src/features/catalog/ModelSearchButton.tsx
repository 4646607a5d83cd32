import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";

export function ModelSearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="magnify"
      label={t("catalog.search.open")}
      onPress={() => navigation.navigate("ModelSearch")}
    />
  );
}

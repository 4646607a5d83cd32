import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "./EmptyView";

interface NotFoundViewProps {
  title?: string;
  message?: string;
}

export function NotFoundView({ title, message }: NotFoundViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="map-marker-question-outline"
      title={title ?? t("common.notFoundTitle")}
      message={message ?? t("common.notFoundMessage")}
      action={{ label: t("common.goBack"), onPress: () => navigation.goBack() }}
    />
  );
}

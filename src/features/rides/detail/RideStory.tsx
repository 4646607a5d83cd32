import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";

interface Props {
  story: string | null;
  onEdit: () => void;
}

export function RideStory({ story, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  if (story === null) {
    return (
      <Button
        variant="neutral"
        icon="pencil-outline"
        label={t("rides.detail.addStory")}
        onPress={onEdit}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title={t("rides.edit.storyLabel")}
        action={{ label: t("common.edit"), onPress: onEdit }}
      />
      <Text selectable>{story}</Text>
    </>
  );
}

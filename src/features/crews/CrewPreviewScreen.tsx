import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

import { CrewEmblem } from "./CrewEmblem";
import { formatCrewSummary } from "./formatCrew";
import { useJoinCrewMutation } from "./mutations";
import type { Crew } from "./types";

interface CrewPreviewScreenProps {
  crew: Crew;
  onRefresh: () => unknown;
}

/** What a non-member sees of a crew. */
export function CrewPreviewScreen({ crew, onRefresh }: CrewPreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending } = useJoinCrewMutation(crew.id);

  function joinCrew(): void {
    mutateAsync().then(
      ({ name }) => showToast(t("crews.joined", { name })),
      (error) => showToast(getErrorMessage(error), "error"),
    );
  }

  return (
    <Screen
      title={t("crews.about")}
      onRefresh={onRefresh}
      footer={
        crew.membership === "removed" ? (
          <Notice tone="warning" message={t("crews.removedNotice")} />
        ) : (
          <Button
            variant="filled"
            icon="account-plus-outline"
            label={t("crews.join")}
            loading={isPending}
            disabled={!isOnline}
            onPress={joinCrew}
          />
        )
      }
    >
      <View style={styles.heading}>
        <CrewEmblem crewStyle={crew.style} size={80} />
        <Text variant="title" align="center" role="heading">
          {crew.name}
        </Text>
        <Text color="textSecondary" align="center">
          {formatCrewSummary(crew, t)}
        </Text>
      </View>
      <SectionHeading title={t("crews.form.description")} />
      <Card>
        <Text selectable color={crew.description ? "text" : "textSecondary"}>
          {crew.description || t("crews.noDescription")}
        </Text>
      </Card>
      <Notice plain icon="lock-outline" message={t("crews.membersOnly")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.lg },
});

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";

import type { CurrentUser } from "@/api/currentUser";
import { Checkbox } from "@/components/Checkbox";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { useRecorderState } from "@/features/recording/RecorderContext";
import { Button } from "@/components/Button";

import { formatPhoneNumber } from "../formatPhoneNumber";
import { CodeConfirmation } from "./CodeConfirmation";
import { DeletionEffects } from "./DeletionEffects";
import { PasswordConfirmation } from "./PasswordConfirmation";
import { useDeleteAccount } from "./useDeleteAccount";

export function DeleteAccountScreen({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAccount = useDeleteAccount(user.id);
  const hasActiveRide = useRecorderState(({ ride }) => ride !== null);
  const [deletesPosts, setDeletesPosts] = useState(false);

  return (
    <Screen title={t("profile.deletion.title")}>
      {hasActiveRide && <Notice tone="warning" message={t("profile.deletion.activeRide")} />}
      <DeletionEffects deletesPosts={deletesPosts} />
      <Checkbox
        label={t("profile.deletion.deletePosts")}
        value={deletesPosts}
        onChange={setDeletesPosts}
      />
      <Button
        variant="neutral"
        size="small"
        icon="tray-arrow-down"
        label={t("profile.deletion.exportFirst")}
        onPress={() => navigation.navigate("Export")}
      />
      <SectionHeading title={t("profile.deletion.confirmIdentity")} />
      {user.phoneNumber ? (
        <CodeConfirmation
          phoneNumber={formatPhoneNumber(user.phoneNumber)}
          onSubmit={({ code }) => deleteAccount({ code, deletesPosts })}
        />
      ) : (
        <PasswordConfirmation
          onSubmit={({ password }) => deleteAccount({ password, deletesPosts })}
        />
      )}
    </Screen>
  );
}

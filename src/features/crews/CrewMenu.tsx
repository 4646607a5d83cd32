import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { OverflowMenu, type MenuItem } from "@/components/OverflowMenu";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";

import { useExitCrewMutation } from "./mutations";
import type { Crew } from "./types";

interface CrewMenuProps {
  crew: Crew;
  onShowMembers: () => void;
}

export function CrewMenu({ crew, onShowMembers }: CrewMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const runConfirmedAction = useConfirmedAction();
  const exitCrew = useExitCrewMutation(crew.id);
  const isLeader = crew.membership === "leader";

  function confirmExit(action: "leave" | "delete"): void {
    runConfirmedAction({
      title: t(`crews.${action}.title`, { name: crew.name }),
      message: t(`crews.${action}.message`),
      confirmLabel: t(action === "leave" ? "crews.leave.confirm" : "common.delete"),
      destructive: true,
      run: () => exitCrew.mutateAsync(action),
      onSuccess: goBackIfFocused,
      successMessage: t(`crews.${action}.done`),
    });
  }

  function explainLeadership(): void {
    void requestConfirmation({
      title: t("crews.leave.leaderTitle"),
      message: t("crews.leave.leaderMessage"),
      confirmLabel: t("crews.leave.leaderConfirm"),
    }).then((isConfirmed) => isConfirmed && onShowMembers());
  }

  const leaveItem: MenuItem = {
    label: t("crews.leave.action"),
    icon: "exit-to-app",
    destructive: !isLeader,
    onPress: isLeader ? explainLeadership : () => confirmExit("leave"),
  };
  const leaderItems: MenuItem[] = [
    {
      label: t("crews.edit"),
      icon: "pencil-outline",
      onPress: () => navigation.navigate("CrewForm", { crew }),
    },
    {
      label: t("crews.removals.title"),
      icon: "account-remove-outline",
      onPress: () => navigation.navigate("RemovedMembers", { crewId: crew.id }),
    },
    leaveItem,
    {
      label: t("crews.delete.action"),
      icon: "delete-outline",
      destructive: true,
      onPress: () => confirmExit("delete"),
    },
  ];
  const items = isLeader ? leaderItems : [leaveItem];

  return (
    <OverflowMenu
      title={crew.name}
      items={items.map((item) => ({ ...item, disabled: !isOnline }))}
    />
  );
}

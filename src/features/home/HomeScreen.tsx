import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUserQuery } from "@/api/currentUser";
import { Screen } from "@/components/Screen";
import { useNow } from "@/hooks/useNow";

import { getGreetingKey } from "./getGreetingKey";

interface HomeScreenProps {
  actions?: ReactNode;
  /** The sections that the route composes from other features. */
  children?: ReactNode;
}

export function HomeScreen({ actions, children }: HomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const now = useNow();
  const nickname = useCurrentUserQuery().data?.nickname;

  return (
    <Screen
      largeTitle
      overline={nickname && t(`home.greeting.${getGreetingKey(now)}`)}
      title={nickname ? t("home.title", { nickname }) : t("auth.appName")}
      actions={actions}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      {children}
    </Screen>
  );
}

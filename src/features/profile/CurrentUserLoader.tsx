import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUserQuery, type CurrentUser } from "@/api/currentUser";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";

interface CurrentUserLoaderProps {
  children: (user: CurrentUser) => ReactElement;
}

/** Shows a loading or failed screen until the signed-in user is known. */
export function CurrentUserLoader({ children }: CurrentUserLoaderProps): ReactElement {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();
  if (userQuery.data) return children(userQuery.data);
  return (
    <Screen title="">
      <QueryView query={userQuery} errorTitle={t("profile.loadFailed")}>
        {children}
      </QueryView>
    </Screen>
  );
}

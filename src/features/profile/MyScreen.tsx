import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { useCurrentUserQuery } from "@/api/currentUser";
import { EmptyView } from "@/components/EmptyView";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";

import { LanguageRow } from "./LanguageRow";
import { ProfileCard } from "./ProfileCard";
import { RowGroup } from "./RowGroup";
import { useSignOut } from "./useSignOut";

export function MyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccountId() !== null;
  const userQuery = useCurrentUserQuery();
  const signOut = useSignOut();

  return (
    <Screen title={t("profile.title")} onRefresh={isSignedIn ? userQuery.refetch : undefined}>
      {isSignedIn ? (
        <QueryView
          query={userQuery}
          errorTitle={t("profile.loadFailed")}
          skeleton={<SkeletonList count={1} />}
        >
          {(user) => <ProfileCard user={user} />}
        </QueryView>
      ) : (
        <EmptyView
          icon="account-outline"
          title={t("profile.guest.title")}
          message={t("profile.guest.message")}
          action={{
            label: t("auth.signIn"),
            variant: "filled",
            onPress: () => navigation.navigate("SignIn"),
          }}
        />
      )}

      {isSignedIn && (
        <RowGroup title={t("profile.activity")}>
          <ListRow
            icon="map-marker-path"
            title={t("profile.myRides")}
            onPress={() => navigation.navigate("MyRides")}
          />
          <ListRow
            icon="chart-bar"
            title={t("statistics.title")}
            onPress={() => navigation.navigate("Statistics")}
          />
          <ListRow
            icon="bookmark-outline"
            title={t("profile.savedPosts")}
            onPress={() => navigation.navigate("SavedPosts")}
          />
          <ListRow
            icon="text-box-outline"
            title={t("profile.myPosts")}
            onPress={() => navigation.navigate("MyPosts")}
          />
          <ListRow
            icon="tag-outline"
            title={t("profile.myListings")}
            onPress={() => navigation.navigate("MyListings")}
          />
        </RowGroup>
      )}

      <RowGroup title={t("profile.settings")}>
        <LanguageRow />
        {isSignedIn && (
          <ListRow
            icon="account-cancel-outline"
            title={t("profile.blockedRiders")}
            onPress={() => navigation.navigate("BlockedRiders")}
          />
        )}
      </RowGroup>

      <RowGroup title={t("profile.about")}>
        <ListRow
          icon="file-document-outline"
          title={t("auth.terms")}
          onPress={() => navigation.navigate("Terms")}
        />
        <ListRow
          icon="shield-account-outline"
          title={t("profile.privacy.title")}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
        <ListRow
          icon="information-outline"
          title={t("profile.version")}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>

      {isSignedIn && (
        <RowGroup title={t("profile.account")}>
          {userQuery.data?.email ? (
            <ListRow
              icon="lock-outline"
              title={t("auth.changePassword")}
              onPress={() => navigation.navigate("ChangePassword")}
            />
          ) : null}
          <ListRow
            icon="tray-arrow-down"
            title={t("exports.title")}
            onPress={() => navigation.navigate("Export")}
          />
          <ListRow
            icon="logout"
            title={t("profile.signOut.action")}
            trailing={null}
            onPress={() => void signOut()}
          />
          <ListRow
            destructive
            icon="account-remove-outline"
            title={t("profile.deletion.title")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

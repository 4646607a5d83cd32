import type { ReactElement } from "react";

import { CurrentUserLoader } from "@/features/profile/CurrentUserLoader";
import { DeleteAccountScreen } from "@/features/profile/deletion/DeleteAccountScreen";
import { ChangePasswordScreen } from "@/features/profile/edit/ChangePasswordScreen";
import { EditProfileScreen } from "@/features/profile/edit/EditProfileScreen";
import { MyScreen } from "@/features/profile/MyScreen";
import { PrivacyNoticeScreen } from "@/features/profile/PrivacyNoticeScreen";

function EditProfileRoute(): ReactElement {
  return <CurrentUserLoader>{(user) => <EditProfileScreen user={user} />}</CurrentUserLoader>;
}

function DeleteAccountRoute(): ReactElement {
  return <CurrentUserLoader>{(user) => <DeleteAccountScreen user={user} />}</CurrentUserLoader>;
}

export const profileScreens = {
  My: MyScreen,
  EditProfile: EditProfileRoute,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountRoute,
  PrivacyNotice: PrivacyNoticeScreen,
};

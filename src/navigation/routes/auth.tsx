import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { PasswordResetScreen } from "@/features/auth/PasswordResetScreen";
import { PhoneSignInScreen } from "@/features/auth/PhoneSignInScreen";
import { SignInScreen } from "@/features/auth/SignInScreen";
import { SignUpScreen } from "@/features/auth/SignUpScreen";
import { TermsScreen } from "@/features/auth/TermsScreen";
import { ActiveRideNotice } from "@/features/recording/ActiveRideNotice";

function SignInRoute(): ReactElement {
  return <SignInScreen notice={<ActiveRideNotice />} />;
}

function SignUpRoute({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  return <SignUpScreen initialEmail={route.params.email} />;
}

function PhoneSignInRoute({ route }: StaticScreenProps<{ phoneNumber: string }>): ReactElement {
  return <PhoneSignInScreen phoneNumber={route.params.phoneNumber} />;
}

function PasswordResetRoute({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  return <PasswordResetScreen initialEmail={route.params.email} />;
}

/** These exist only while signed out, so a sign-in closes them all. */
export const signedOutScreens = {
  SignIn: SignInRoute,
  SignUp: SignUpRoute,
  PhoneSignIn: PhoneSignInRoute,
  PasswordReset: PasswordResetRoute,
};

export const authScreens = { Terms: TermsScreen };

import { View } from "react-native";

/** These exist only while signed out, so a sign-in closes them all. */
export const signedOutScreens = { SignIn: { screen: View } };

export const authScreens = {};

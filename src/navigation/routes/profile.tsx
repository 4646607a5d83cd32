import { MyScreen } from "@/features/profile/MyScreen";

export const profileScreens = {
  My: MyScreen,
};

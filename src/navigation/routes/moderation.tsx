import { BlockedRidersScreen } from "@/features/moderation/BlockedRidersScreen";

export const moderationScreens = {
  BlockedRiders: BlockedRidersScreen,
};

import type { IconName } from "@/components/Icon";

import type { PostCategory } from "./types";

export const CATEGORY_ICONS: Record<PostCategory, IconName> = {
  ride: "road-variant",
  advice: "chat-question-outline",
  testride: "racing-helmet",
  maintenance: "wrench-outline",
};

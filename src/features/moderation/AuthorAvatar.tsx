import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";

import type { Author } from "./queries";

interface AuthorAvatarProps {
  author: Author | null;
  size?: number;
}

/** Another rider's picture, wherever their content appears. */
export function AuthorAvatar({ author, size }: AuthorAvatarProps): ReactElement {
  return <Avatar name={author?.nickname} size={size} />;
}

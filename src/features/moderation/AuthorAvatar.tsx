import type { ReactElement } from "react";

import { PhotoAvatar } from "@/features/photos/PhotoAvatar";

import type { Author } from "./queries";

interface AuthorAvatarProps {
  author: Author | null;
  size?: number;
}

/** Another rider's picture, wherever their content appears. */
export function AuthorAvatar({ author, size }: AuthorAvatarProps): ReactElement {
  return <PhotoAvatar name={author?.nickname} photo={author?.avatar} size={size} />;
}

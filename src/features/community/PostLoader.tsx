import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "@/api/errors";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";

import { usePostQuery } from "./queries";
import type { Post } from "./types";

interface PostLoaderProps {
  postId: string;
  /** Renders the whole screen. */
  children: (post: Post) => ReactElement;
}

/** Loads a screen's post, or shows the loading, failed, offline or not-found screen. */
export function PostLoader({ postId, children }: PostLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = usePostQuery(postId);
  if (query.data && !isNotFoundError(query.error)) return children(query.data);

  return (
    <Screen title="">
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" count={1} />}
        errorTitle={t("community.post.loadFailed")}
        notFoundTitle={t("community.post.notFoundTitle")}
        notFoundMessage={t("community.post.notFoundMessage")}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

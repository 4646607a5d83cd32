import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { useStoredDraftQuery } from "@/hooks/useDraftStorage";

import type { PostCategory } from "../types";
import { DraftEditor } from "./DraftEditor";
import { POST_DRAFT_KEY, type PostFormValues } from "./postSchema";

interface ComposePostScreenProps {
  accountId: string;
  /** The category of a new draft. A stored draft keeps its own. */
  category: PostCategory;
}

export function ComposePostScreen({ accountId, category }: ComposePostScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useStoredDraftQuery<PostFormValues>(accountId, POST_DRAFT_KEY);
  if (query.data !== undefined) {
    return <DraftEditor accountId={accountId} category={category} storedDraft={query.data} />;
  }
  return (
    <Screen title={t("community.compose.screenTitle")} backIcon="close">
      <QueryFallback query={query} skeleton={null} />
    </Screen>
  );
}

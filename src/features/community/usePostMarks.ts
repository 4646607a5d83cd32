import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type ApiClient } from "@/api/client";
import { useErrorMessage } from "@/api/useErrorMessage";
import { prependListItem, removeListItem } from "@/api/listCache";
import { showToast } from "@/components/showToast";
import { useRequireAccount } from "@/hooks/useRequireAccount";

import { applyWrite, updateCachedPost } from "./postCache";
import { postKeys } from "./postKeys";
import type { Post, ReactionType } from "./types";

/** What a rider can put on a post and take off again. */
type Mark = ReactionType | "save";

interface MarkChange {
  post: Post;
  mark: Mark;
  isSet: boolean;
}

interface PostMarks {
  /** The post as it will be once the pending changes succeed. */
  markedPost: Post;
  toggleMark: (mark: Mark) => void;
}

const MUTATION_KEY = "postMark";

export function hasMark(post: Post, mark: Mark): boolean {
  return mark === "save" ? post.isSaved : post.myReactions.includes(mark);
}

/** Idempotent, so a post that was fetched after the server applied the change is not counted twice. */
function applyChange(post: Post, { mark, isSet }: MarkChange): Post {
  if (hasMark(post, mark) === isSet) return post;
  if (mark === "save") return { ...post, isSaved: isSet };
  const count = post.reactionCounts[mark] + (isSet ? 1 : -1);
  return {
    ...post,
    reactionCounts: { ...post.reactionCounts, [mark]: count },
    myReactions: isSet
      ? [...post.myReactions, mark]
      : post.myReactions.filter((type) => type !== mark),
  };
}

function sendChange(api: ApiClient, { post: { id }, mark, isSet }: MarkChange): Promise<unknown> {
  if (mark === "save") {
    const path = "/posts/{id}/save";
    const options = { params: { path: { id } } };
    return readData(isSet ? api.PUT(path, options) : api.DELETE(path, options));
  }
  const path = "/posts/{id}/reactions/{type}";
  const options = { params: { path: { id, type: mark } } };
  return readData(isSet ? api.PUT(path, options) : api.DELETE(path, options));
}

/**
 * The cache holds only what the server confirmed, and pending changes are applied over it when
 * rendering. A failed change therefore rolls back by ending, and no refetch can undo a pending one.
 */
export function usePostMarks(post: Post): PostMarks {
  const api = useApi();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const requireAccount = useRequireAccount();

  function cacheChange(change: MarkChange): void {
    const { id } = change.post;
    updateCachedPost(queryClient, id, (cachedPost) => applyChange(cachedPost, change));
    if (change.mark !== "save") return;
    if (change.isSet) {
      prependListItem(queryClient, postKeys.saved, applyChange(change.post, change));
    } else {
      removeListItem(queryClient, postKeys.saved, id);
    }
    void queryClient.invalidateQueries({ queryKey: postKeys.saved });
  }

  const { mutate } = useMutation({
    mutationKey: [MUTATION_KEY, post.id],
    // One post's changes reach the server one at a time, in the order of the taps.
    scope: { id: `${MUTATION_KEY}.${post.id}` },
    mutationFn: (change: MarkChange) => sendChange(api, change),
    onSuccess: (_, change) => applyWrite(queryClient, () => cacheChange(change)),
    onError: (error) => {
      showToast(getErrorMessage(error), "error");
      // The server may have applied a change whose response was lost, or the post may be gone.
      void queryClient.invalidateQueries({ queryKey: postKeys.all });
    },
  });

  // Not filtered by post: useMutationState would keep the previous result in a recycled row.
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_KEY], status: "pending" },
    select: ({ state }) => state.variables as MarkChange,
  });
  const markedPost = pendingChanges
    .filter((change) => change.post.id === post.id)
    .reduce(applyChange, post);

  function toggleMark(mark: Mark): void {
    requireAccount(() => mutate({ post: markedPost, mark, isSet: !hasMark(markedPost, mark) }));
  }

  return { markedPost, toggleMark };
}

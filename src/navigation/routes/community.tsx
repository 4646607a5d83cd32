import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAccountId } from "@/api/ApiContext";
import { ComposePostScreen } from "@/features/community/compose/ComposePostScreen";
import { EditPostScreen } from "@/features/community/compose/EditPostScreen";
import { PostDetailScreen } from "@/features/community/detail/PostDetailScreen";
import { FeedScreen } from "@/features/community/FeedScreen";
import { MyPostsScreen } from "@/features/community/MyPostsScreen";
import { PostLoader } from "@/features/community/PostLoader";
import { PostSearchScreen } from "@/features/community/PostSearchScreen";
import { PostMapScreen } from "@/features/community/ride/PostMapScreen";
import { RiderPostsScreen } from "@/features/community/RiderPostsScreen";
import { SavedPostsScreen } from "@/features/community/SavedPostsScreen";
import type { PostCategory } from "@/features/community/types";
import type { Author } from "@/features/moderation/queries";

export function CommunityRoute(): ReactElement {
  return <FeedScreen />;
}

function PostDetailRoute({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  return (
    <PostLoader postId={route.params.postId}>
      {(post) => <PostDetailScreen post={post} />}
    </PostLoader>
  );
}

function PostMapRoute({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  return (
    <PostLoader postId={route.params.postId}>{(post) => <PostMapScreen post={post} />}</PostLoader>
  );
}

function EditPostRoute({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  return (
    <PostLoader postId={route.params.postId}>{(post) => <EditPostScreen post={post} />}</PostLoader>
  );
}

function ComposePostRoute({
  route,
}: StaticScreenProps<{ category: PostCategory }>): ReactElement | null {
  const accountId = useAccountId();
  return accountId ? <ComposePostScreen accountId={accountId} {...route.params} /> : null;
}

function MyPostsRoute(): ReactElement | null {
  const accountId = useAccountId();
  return accountId ? <MyPostsScreen accountId={accountId} /> : null;
}

function RiderPostsRoute({ route }: StaticScreenProps<{ rider: Author }>): ReactElement {
  const { rider } = route.params;
  return useAccountId() === rider.id ? <MyPostsRoute /> : <RiderPostsScreen rider={rider} />;
}

export const communityScreens = {
  PostDetail: PostDetailRoute,
  PostMap: PostMapRoute,
  PostSearch: PostSearchScreen,
  ComposePost: ComposePostRoute,
  EditPost: EditPostRoute,
  MyPosts: MyPostsRoute,
  RiderPosts: RiderPostsRoute,
  SavedPosts: SavedPostsScreen,
};

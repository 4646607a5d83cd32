import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/Screen";

import type { Post } from "../types";
import { PostRouteMap } from "./PostRouteMap";

const NO_ROUTE: string[] = [];

export function PostMapScreen({ post }: { post: Post }): ReactElement {
  return (
    <Screen title={post.title} backIcon="close" scrollable={false}>
      <PostRouteMap
        postId={post.id}
        thumbnailRoute={post.ride?.thumbnailRoute ?? NO_ROUTE}
        interactive
        style={styles.map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { RouteMap } from "@/components/RouteMap";
import { useDecodedRoute } from "@/features/rides/useDecodedRoute";

import { usePostRouteQuery } from "./queries";

interface PostRouteMapProps {
  postId: string;
  thumbnailRoute: string[];
  interactive?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Draws the thumbnail's route until the full one arrives. */
export function PostRouteMap({
  postId,
  thumbnailRoute,
  ...mapProps
}: PostRouteMapProps): ReactElement {
  const { data } = usePostRouteQuery(postId, thumbnailRoute);
  const route = useDecodedRoute(data?.route ?? thumbnailRoute);
  return <RouteMap {...mapProps} route={route} showEndpoints={false} testID="post-route-map" />;
}

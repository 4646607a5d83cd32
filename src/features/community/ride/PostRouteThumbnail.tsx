import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { RouteThumbnail } from "@/components/RouteThumbnail";
import { useDecodedRoute } from "@/features/rides/useDecodedRoute";

interface PostRouteThumbnailProps {
  polylines: string[];
  style: StyleProp<ViewStyle>;
}

/** A shared route on a feed card, drawn without a map view. */
export function PostRouteThumbnail({ polylines, style }: PostRouteThumbnailProps): ReactElement {
  const route = useDecodedRoute(polylines);
  return <RouteThumbnail variant="panel" route={route} style={style} testID="post-route" />;
}

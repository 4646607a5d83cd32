import { useMemo } from "react";

import { decodeRoute, type Route } from "@/utils/route";

export function useDecodedRoute(polylines: readonly string[]): Route {
  return useMemo(() => decodeRoute(polylines), [polylines]);
}

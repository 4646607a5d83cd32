import { createRequiredContext } from "@/utils/createRequiredContext";

import type { RideCache } from "./rideCache";

export const [RideCacheContext, useRideCache] =
  createRequiredContext<RideCache>("RideCacheContext");

import type { ServerRide } from "@/features/rides/types";
import { getPeriod, type PeriodKind } from "@/features/statistics/periods";
import {
  applyRideChange,
  createEmptySnapshot,
  type Snapshot,
} from "@/features/statistics/snapshot";

import type { FakeApi, FakeRequest } from "./FakeApi";

/** Lists every counted ride, as the server does for a period with few rides. */
export function installFakeStatistics(api: FakeApi, listRides: () => ServerRide[]): void {
  function countRides({ query }: FakeRequest): Snapshot {
    const day = new Date(`${query.get("day")}T12:00`);
    const period = getPeriod(query.get("period") as PeriodKind, day);
    return listRides().reduce(
      (snapshot, ride) => applyRideChange(snapshot, { rideId: ride.id, next: { ...ride } }),
      createEmptySnapshot({ period, vehicleId: query.get("vehicleId") ?? undefined }),
    );
  }

  api.handle("get", "/statistics", (request) => {
    const { buckets, rides, listedAfter } = countRides(request);
    return { buckets, rides, listedAfter };
  });
  api.handle("get", "/statistics/routes", (request) =>
    countRides(request).rides.map(({ id, thumbnailRoute }) => ({ id, thumbnailRoute })),
  );
}

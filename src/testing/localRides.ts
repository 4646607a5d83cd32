import { randomUUID } from "node:crypto";

import type { Runtime } from "@/createRuntime";
import { insertLocalRide, insertRidePoints } from "@/features/recording/localRides";
import { calculateFigures } from "@/features/recording/rules/statistics";
import { createRideEventHooks } from "@/features/rides/upload/createRideEventHooks";
import type { FinishedLocalRide } from "@/features/rides/upload/rideItems";

import { TEST_USER } from "./accounts";
import { TEST_VEHICLE } from "./FakeRideServer";
import { generateFixes, START_TIME_MS } from "./generateFixes";

/** Stores and queues a ride at 72 km/h with one pause, as the recorder does on Finish. */
export async function finishLocalRide(
  { uploadQueue, services }: Runtime,
  overrides: Partial<FinishedLocalRide> = {},
): Promise<FinishedLocalRide> {
  const { pointCount = 102 } = overrides;
  const { fixes } = generateFixes({ durationSeconds: pointCount - 1, speedMps: 20 });
  const points = fixes.map((fix, seq) => ({ ...fix, seq, segment: seq < pointCount / 2 ? 0 : 1 }));
  const ride: FinishedLocalRide = {
    ...calculateFigures(points),
    id: randomUUID(),
    ownerId: TEST_USER.id,
    vehicleId: TEST_VEHICLE.id,
    vehicleName: TEST_VEHICLE.name,
    state: "finished",
    startedAtMs: START_TIME_MS,
    endedAtMs: START_TIME_MS + pointCount * 1000,
    pointCount,
    ...overrides,
  };
  const hooks = createRideEventHooks(uploadQueue, services.reportError);
  await uploadQueue.runTransaction(async (transaction) => {
    await insertLocalRide(transaction, ride);
    await insertRidePoints(transaction, ride.id, points);
    await hooks.writeEvent(transaction, { type: "finished", ride });
  });
  return ride;
}

import { generateFixes } from "@/testing/generateFixes";
import { decodeRoute } from "@/utils/route";

import { buildOverview } from "./buildOverview";

function createPoints(durationSeconds: number) {
  return generateFixes({ durationSeconds, speedMps: 20, deviceSpeed: "missing" }).fixes.map(
    (fix, seq) => ({ ...fix, seq, segment: 0 }),
  );
}

it("leaves a pause out of the route and the speeds", () => {
  const points = createPoints(60).map((point) =>
    point.seq < 30 ? point : { ...point, segment: 1, timeMs: point.timeMs + 600_000 },
  );
  const { route, speedProfileKmh, pauseCount } = buildOverview(points, 100);
  expect([route.length, pauseCount]).toEqual([2, 1]);
  expect(new Set(speedProfileKmh)).toEqual(new Set([72]));
});

it("never charts a speed above the ride's maximum", () => {
  expect(Math.max(...buildOverview(createPoints(60), 70).speedProfileKmh)).toBe(70);
});

it("bounds the overview of a 10-hour ride", () => {
  const { route, speedProfileKmh } = buildOverview(createPoints(36_000), 100);
  expect(decodeRoute(route).flat().length).toBeLessThanOrEqual(2000);
  expect(speedProfileKmh).toHaveLength(120);
});

it("is empty for a ride without points", () => {
  expect(buildOverview([], 0)).toEqual({ route: [], speedProfileKmh: [], pauseCount: 0 });
});

it("keeps the last point of a long ride", () => {
  const points = createPoints(10_000);
  const end = decodeRoute(buildOverview(points, 100).route).flat().at(-1);
  expect(end?.latitude).toBeCloseTo(points.at(-1)!.lat, 4);
});

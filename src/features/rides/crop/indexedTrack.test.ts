import { calculateFigures } from "@/features/recording/rules/statistics";
import { createRandom, generateFixes } from "@/testing/generateFixes";

import {
  appendPoints,
  calculateRangeFigures,
  createIndexedTrack,
  findNearestIndex,
  moveEnd,
  stepEnd,
} from "./indexedTrack";

function createTrack(deviceSpeed: "measured" | "missing" = "measured") {
  const speedMps = (second: number) => 15 + 10 * Math.sin(second / 9);
  const { fixes } = generateFixes({ durationSeconds: 299, speedMps, jitterM: 2, deviceSpeed });
  const track = createIndexedTrack();
  appendPoints(
    track,
    fixes.map((fix, seq) => ({ ...fix, seq, segment: Math.floor(seq / 100) })),
  );
  return track;
}

it.each(["measured", "missing"] as const)(
  "gives the ride rules' figures for any range, with %s device speeds",
  (deviceSpeed) => {
    const track = createTrack(deviceSpeed);
    const random = createRandom(7);
    for (let first = 0; first < 299; first += 3) {
      const last = first + Math.ceil(random() * (299 - first));
      const expected = calculateFigures(track.points.slice(first, last + 1));
      expect(calculateRangeFigures(track, { first, last })).toEqual({
        ...expected,
        distanceM: expect.closeTo(expected.distanceM, 6),
      });
    }
  },
);

it("finds the ends for positions beyond the chart", () => {
  const track = createTrack();
  expect([-1, 2].map((fraction) => findNearestIndex(track, fraction))).toEqual([0, 299]);
});

it("keeps the handles from crossing", () => {
  expect(moveEnd(createTrack(), { first: 10, last: 50 }, "first", 80)).toEqual({
    first: 49,
    last: 50,
  });
});

it("steps over a pause, which has no width", () => {
  expect(stepEnd(createTrack(), { first: 99, last: 299 }, "first", 0.0001).first).toBe(100);
});

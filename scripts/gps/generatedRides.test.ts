import fc from "fast-check";

import { calculateSpeedMps, MAX_SPEED_MPS } from "@/features/recording/rules/geometry";
import { calculateFigures } from "@/features/recording/rules/statistics";
import { type FixOptions, generateFixes, moveFix } from "@/testing/generateFixes";

import { replayGpsLog } from "./gpsLog";

const DURATION_SECONDS = 240;
const RUNS = { seed: 20_270_110, numRuns: 12, endOnFailure: true };

const receivers = {
  seed: fc.integer({ min: 1, max: 2 ** 30 }),
  deviceSpeed: fc.constantFrom<FixOptions["deviceSpeed"]>("measured", "zero", "missing"),
};
const rides = fc
  .record({ ...receivers, speedMps: fc.integer({ min: 10, max: 45 }) })
  .map((options) => ({
    speedKmh: options.speedMps * 3.6,
    ...generateFixes({ ...options, durationSeconds: DURATION_SECONDS, driftM: 2, jitterM: 0.4 }),
  }));
const faultIndexes = fc.integer({ min: 20, max: DURATION_SECONDS - 20 });

type Ride = typeof rides extends fc.Arbitrary<infer Value> ? Value : never;

function replayFixes(fixes: Ride["fixes"]) {
  return replayGpsLog(fixes.map((fix) => ({ ...fix, segment: 0 })));
}

function calculateRelativeError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}

function expectTrueFigures(ride: Ride, fixes: Ride["fixes"]) {
  const { figures } = replayFixes(fixes);
  expect(calculateRelativeError(figures.distanceM, ride.distanceM)).toBeLessThan(0.015);
  expect(calculateRelativeError(figures.maxSpeedKmh, ride.speedKmh)).toBeLessThan(0.1);
  expect(Math.abs(figures.movingSeconds - DURATION_SECONDS)).toBeLessThanOrEqual(1);
  expect(figures.segmentCount).toBe(1);
}

/** Asserts that a ride keeps its true figures after `addFault` has changed its fixes. */
function assertTolerates<Value>(
  values: fc.Arbitrary<Value>,
  addFault: (fixes: Ride["fixes"], index: number, value: Value) => Ride["fixes"],
) {
  fc.assert(
    fc.property(rides, faultIndexes, values, (ride, index, value) =>
      expectTrueFigures(ride, addFault(ride.fixes, index, value)),
    ),
    RUNS,
  );
}

it("measures a ride with receiver noise", () => {
  fc.assert(
    fc.property(rides, (ride) => expectTrueFigures(ride, ride.fixes)),
    RUNS,
  );
});

it("ignores a spike of up to four fixes", () => {
  const spikes = fc.record({
    length: fc.integer({ min: 1, max: 4 }),
    offsetM: fc.oneof(fc.integer({ min: 50, max: 100 }), fc.integer({ min: 100, max: 50_000 })),
  });
  assertTolerates(spikes, (fixes, start, { length, offsetM }) =>
    fixes.map((fix, index) =>
      index >= start && index < start + length ? moveFix(fix, offsetM, 0) : fix,
    ),
  );
});

it("ignores spikes that scatter in different directions", () => {
  assertTolerates(fc.integer({ min: 0, max: 6 }), (fixes, start, angle) =>
    fixes.map((fix, index) =>
      index >= start && index < start + 3
        ? moveFix(fix, 70 * Math.sin(angle + 2 * index), 70 * Math.cos(angle + 2 * index))
        : fix,
    ),
  );
});

describe("with fixes 5 s apart", () => {
  const generateSparseFixes = (options: Omit<FixOptions, "durationSeconds">) =>
    generateFixes({ ...options, durationSeconds: DURATION_SECONDS }).fixes.filter(
      (_, index) => index % 5 === 0,
    );

  it("ignores a spike of 150 m in any direction", () => {
    const sparseRides = fc
      .record({ ...receivers, speedMps: fc.integer({ min: 5, max: 15 }) })
      .map(generateSparseFixes);
    const spikeIndexes = fc.integer({ min: 5, max: 40 });
    fc.assert(
      fc.property(sparseRides, spikeIndexes, fc.nat(6), (fixes, spikeIndex, angle) => {
        const spike = moveFix(fixes[spikeIndex]!, 150 * Math.sin(angle), 150 * Math.cos(angle));

        const { figures } = replayFixes(fixes.with(spikeIndex, spike));

        expect(figures).toEqual(replayFixes(fixes.toSpliced(spikeIndex, 1)).figures);
      }),
      RUNS,
    );
  });

  it("keeps every fix of a winding road at 126 km/h", () => {
    fc.assert(
      fc.property(receivers.seed, (seed) => {
        const fixes = generateSparseFixes({ seed, speedMps: 35 });
        expect(replayFixes(fixes).points).toHaveLength(fixes.length);
      }),
      RUNS,
    );
  });
});

it("treats a position that freezes at speed as a tunnel", () => {
  fc.assert(
    fc.property(rides, fc.integer({ min: 1, max: 120 }), ({ fixes }, length) => {
      const { lat, lng } = fixes[50]!;
      const isInTunnel = (index: number) => index > 50 && index <= 50 + length;

      const frozen = fixes.map((fix, index) => (isInTunnel(index) ? { ...fix, lat, lng } : fix));

      const silent = fixes.filter((_, index) => !isInTunnel(index));
      expect(replayFixes(frozen).figures).toEqual(replayFixes(silent).figures);
    }),
    RUNS,
  );
});

it("ignores a run of 0,0 fixes", () => {
  assertTolerates(fc.integer({ min: 1, max: 3 }), (fixes, start, length) =>
    fixes.map((fix, index) =>
      index >= start && index < start + length ? { ...fix, lat: 0, lng: 0 } : fix,
    ),
  );
});

it("ignores one false device speed", () => {
  assertTolerates(fc.integer({ min: 60, max: 500 }), (fixes, faultIndex, speedMps) =>
    fixes.map((fix, index) => (index === faultIndex ? { ...fix, speedMps } : fix)),
  );
});

it("ignores redelivered fixes", () => {
  assertTolerates(fc.integer({ min: 1, max: 200 }), (fixes, index, count) => [
    ...fixes.slice(0, index),
    ...fixes.slice(Math.max(0, index - count)),
  ]);
});

it("continues when the clock moves back", () => {
  const steps = fc.oneof(fc.integer({ min: 3, max: 60 }), fc.constant(3600));
  assertTolerates(steps, (fixes, start, stepSeconds) =>
    fixes.map((fix, index) =>
      index >= start ? { ...fix, timeMs: fix.timeMs - stepSeconds * 1000 } : fix,
    ),
  );
});

it("adds no time when the clock jumps forward at speed", () => {
  const steps = fc.oneof(fc.integer({ min: 60, max: 600 }), fc.constant(86_400));
  assertTolerates(steps, (fixes, start, stepSeconds) =>
    fixes.map((fix, index) =>
      index >= start ? { ...fix, timeMs: fix.timeMs + stepSeconds * 1000 } : fix,
    ),
  );
});

it("counts the time of a stop without a signal", () => {
  const speedMps = (second: number) => Math.min(20, Math.max(0, Math.abs(second - 120) - 60) * 4);
  const { fixes } = generateFixes({ durationSeconds: DURATION_SECONDS, speedMps });

  const { figures } = replayFixes(fixes.filter((_, index) => index < 58 || index > 182));

  expect(figures.movingSeconds).toBe(DURATION_SECONDS);
});

it("continues when the clock moves back an hour and is then restored", () => {
  assertTolerates(fc.integer({ min: 2, max: 15 }), (fixes, start, length) =>
    fixes.map((fix, index) =>
      index >= start && index < start + length ? { ...fix, timeMs: fix.timeMs - 3_600_000 } : fix,
    ),
  );
});

it("ignores a cached first position of any age", () => {
  const ages = fc.integer({ min: 1, max: 3600 });
  const offsets = fc.integer({ min: 200, max: 20_000 });
  fc.assert(
    fc.property(rides, ages, offsets, ({ fixes, distanceM }, ageSeconds, offsetM) => {
      const cached = moveFix(fixes[0]!, offsetM, 0);
      const { figures } = replayFixes([
        { ...cached, timeMs: cached.timeMs - ageSeconds * 1000 },
        ...fixes,
      ]);
      expect(calculateRelativeError(figures.distanceM, distanceM)).toBeLessThan(0.015);
    }),
    RUNS,
  );
});

it("counts a long tunnel as a straight line in one segment", () => {
  fc.assert(
    fc.property(rides, fc.integer({ min: 15, max: 200 }), ({ fixes }, length) => {
      const [before, after] = [fixes.slice(0, 20), fixes.slice(20 + length)];
      const tunnelM = calculateSpeedMps(before[19]!, after[0]!) * (length + 1);
      const expectedM =
        replayFixes(before).figures.distanceM + tunnelM + replayFixes(after).figures.distanceM;

      const { figures } = replayFixes([...before, ...after]);

      expect(calculateRelativeError(figures.distanceM, expectedM)).toBeLessThan(0.01);
      expect(figures).toMatchObject({ segmentCount: 1, movingSeconds: DURATION_SECONDS });
    }),
    RUNS,
  );
});

it("does not count a jump to a position that cannot be reached", () => {
  fc.assert(
    fc.property(rides, faultIndexes, ({ fixes, distanceM }, start) => {
      const { figures } = replayFixes(
        fixes.map((fix, index) => (index >= start ? moveFix(fix, 3000, 0) : fix)),
      );
      expect(calculateRelativeError(figures.distanceM, distanceM)).toBeLessThan(0.015);
    }),
    RUNS,
  );
});

it("adds at most 50 m in ten minutes parked", () => {
  const errors = {
    jitterM: fc.integer({ min: 0, max: 5 }),
    driftM: fc.integer({ min: 0, max: 3 }),
  };
  fc.assert(
    fc.property(fc.record({ ...receivers, ...errors }), (options) => {
      const { fixes } = generateFixes({ ...options, durationSeconds: 600, speedMps: 0 });
      expect(replayFixes(fixes).figures.distanceM).toBeLessThanOrEqual(50);
    }),
    RUNS,
  );
});

it("measures a slow walk within 6%", () => {
  const speeds = fc.integer({ min: 7, max: 20 }).map((speed) => speed / 10);
  fc.assert(
    fc.property(fc.record({ ...receivers, speedMps: speeds }), (options) => {
      const walk = generateFixes({ ...options, durationSeconds: 600, driftM: 2, jitterM: 0.4 });
      const { figures } = replayFixes(walk.fixes);
      expect(calculateRelativeError(figures.distanceM, walk.distanceM)).toBeLessThan(0.06);
    }),
    RUNS,
  );
});

describe("stored points of a ride with stops, a pause and spikes", () => {
  const replays = fc.record(receivers).map((options) => {
    const speedMps = (second: number) => Math.max(0, 25 * Math.sin(second / 15));
    const { fixes } = generateFixes({ ...options, durationSeconds: 300, speedMps, jitterM: 1 });
    const rows = fixes.map((fix, index) => ({
      ...(index % 37 === 0 ? moveFix(fix, 200, 0) : fix),
      segment: index < 150 ? 0 : 1,
    }));
    return replayGpsLog(rows.filter((_, index) => index < 150 || index > 170));
  });

  it("give the ride's figures again", () => {
    fc.assert(
      fc.property(replays, ({ figures, points }) => {
        expect(figures).toMatchObject({ ...calculateFigures(points) });
      }),
      RUNS,
    );
  });

  it("give distances that add up when split at any seq", () => {
    fc.assert(
      fc.property(replays, fc.nat(), ({ figures, points }, value) => {
        const seq = value % points.length;
        const head = calculateFigures(points.slice(0, seq + 1));
        const tail = calculateFigures(points.slice(seq));
        expect(head.distanceM + tail.distanceM).toBeCloseTo(figures.distanceM);
      }),
      RUNS,
    );
  });

  it("are dense, ordered in time and never faster than 300 km/h", () => {
    fc.assert(
      fc.property(replays, ({ points }) =>
        points.every((point, index) => {
          const previous = points[index - 1] ?? point;
          const isReachable =
            point.segment > previous.segment || calculateSpeedMps(previous, point) <= MAX_SPEED_MPS;
          return point.seq === index && point.timeMs >= previous.timeMs && isReachable;
        }),
      ),
      RUNS,
    );
  });
});

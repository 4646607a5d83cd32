import { generateFixes } from "@/testing/generateFixes";

import { countVertices, EMPTY_ROUTE, extendRoute, MAX_ROUTE_VERTEX_COUNT } from "./liveRoute";
import { calculatePathLengthM } from "./rules/geometry";

const { fixes, distanceM } = generateFixes({ durationSeconds: 6000, speedMps: 15 });

function createPoints(segmentLength: number) {
  return fixes.map((fix, seq) => ({ ...fix, seq, segment: Math.floor(seq / segmentLength) }));
}

it("stays within the vertex limit after every point", () => {
  let route = EMPTY_ROUTE;
  const vertexCounts = createPoints(2500).map((point) => {
    route = extendRoute(route, [point]);
    return countVertices(route.segments);
  });

  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(MAX_ROUTE_VERTEX_COUNT);
  expect(route.segments).toHaveLength(3);
});

it("keeps the shape of a simplified route", () => {
  const { segments } = extendRoute(EMPTY_ROUTE, createPoints(Infinity));

  const path = segments
    .flat()
    .map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
  expect(calculatePathLengthM(path) / distanceM).toBeGreaterThan(0.97);
});

it("stays within the vertex limit with thousands of segments", () => {
  const { segments } = extendRoute(EMPTY_ROUTE, createPoints(2));

  expect(countVertices(segments)).toBeLessThanOrEqual(MAX_ROUTE_VERTEX_COUNT);
});

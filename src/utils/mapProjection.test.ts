import fc from "fast-check";

import { createProjection, createRoutePath, fitCamera } from "./mapProjection";
import { decodeRoute, encodeRoute } from "./route";

const AREA = { width: 300, height: 200 };
const ROUTE = [
  [
    { latitude: 37.5, longitude: 127 },
    { latitude: 37.51234, longitude: 127.01 },
  ],
  [
    { latitude: 37.6, longitude: 127.1 },
    { latitude: 37.61, longitude: 127.12 },
  ],
];

it("fits every point of a route into the area", () => {
  const coordinate = fc.record({
    latitude: fc.double({ min: 33, max: 39, noNaN: true }),
    longitude: fc.double({ min: 124, max: 132, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), (segment) => {
      const project = createProjection(fitCamera([segment], AREA)!, { x: 0, y: 0 });
      for (const { x, y } of segment.map(project)) {
        expect(Math.abs(x)).toBeLessThan(AREA.width / 2 + 0.01);
        expect(Math.abs(y)).toBeLessThan(AREA.height / 2 + 0.01);
      }
    }),
    { seed: 1 },
  );
});

it("has no camera for a route without points", () => {
  expect(fitCamera([[]], AREA)).toBeNull();
});

it("draws no line between segments", () => {
  const path = createRoutePath(ROUTE, createProjection(fitCamera(ROUTE, AREA)!, { x: 0, y: 0 }));

  expect(path.match(/[A-Z]/g)).toEqual(["M", "L", "M", "L"]);
});

it("decodes an encoded route to the same segments", () => {
  expect(decodeRoute(encodeRoute(ROUTE))).toEqual(ROUTE);
});

import {
  calculateFittedSize,
  calculateIndexAfterSwipe,
  clampZoom,
  MAX_SCALE,
  NO_ZOOM,
  scaleAroundPoint,
} from "./zoomGeometry";

const VIEWPORT = { width: 400, height: 800 };

it("fits a landscape photo to the viewport's width", () => {
  expect(calculateFittedSize({ width: 2000, height: 1500 }, VIEWPORT)).toEqual({
    width: 400,
    height: 300,
  });
});

it("keeps the focused part of the photo under the fingers", () => {
  expect(scaleAroundPoint(NO_ZOOM, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

it.each([
  [0.5, 1],
  [20, MAX_SCALE],
])("limits a scale of %d to %d", (scale, expected) => {
  expect(scaleAroundPoint(NO_ZOOM, scale, { x: 0, y: 0 }).scale).toBe(expected);
});

it("stops at the photo's edge, and centres an axis that fits", () => {
  const zoom = clampZoom({ scale: 2, x: 999, y: 999 }, { width: 400, height: 300 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

it.each([
  ["a long drag", 1, -200, 0, 2],
  ["a short, slow drag", 1, -40, -100, 1],
  ["a short, fast drag", 1, 40, 900, 0],
  ["a drag past the last photo", 2, -300, -900, 2],
])("chooses the photo after %s", (_, index, translationX, velocityX, expected) => {
  expect(calculateIndexAfterSwipe(index, 3, { translationX, velocityX }, 400)).toBe(expected);
});

import { compareValues } from "./compareValues";

it("does not rank a missing value as the lowest", () => {
  expect(compareValues([200, null, 100], "lowest")).toEqual([
    { value: 200, ratio: 1, isBest: false },
    { value: null, ratio: 0, isBest: false },
    { value: 100, ratio: 0.5, isBest: true },
  ]);
});

it.each([[[14, 14]], [[14, null]], [[null, null]]])("marks no best value in %j", (values) => {
  expect(compareValues(values, "highest").map(({ isBest }) => isBest)).toEqual([false, false]);
});

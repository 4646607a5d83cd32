import { joinDetails } from "./joinDetails";

it("leaves a breaking space only after a separator", () => {
  expect(joinDetails(["Today", "1 h 6 min"])).toBe("Today\u00a0· 1\u00a0h\u00a06\u00a0min");
});

it("skips empty values", () => {
  expect(joinDetails([false, "Today", null, ""])).toBe("Today");
});

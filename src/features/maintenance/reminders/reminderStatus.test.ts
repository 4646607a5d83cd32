import { buildReminder } from "@/testing/fakeMaintenance";

import type { Reminder } from "../types";
import { calculateStatuses } from "./reminderStatus";

function calculateStatus(overrides: Partial<Reminder>, mileageKm: number, today = "2026-02-01") {
  return calculateStatuses([buildReminder(overrides)], mileageKm, new Date(`${today}T23:30`))[0];
}

it.each([
  [12_100, 400, "later"],
  [12_380, 120, "soon"],
  [12_500, 0, "due"],
  [12_530, -30, "due"],
])("at %i km has %i km left and is %s", (mileageKm, remaining, urgency) => {
  expect(calculateStatus({}, mileageKm)).toMatchObject({ unit: "km", remaining, urgency });
});

it("ends a period on the last day of a shorter month", () => {
  const status = calculateStatus({ intervalKm: null, intervalMonths: 1 }, 0, "2026-02-28");

  expect(status).toMatchObject({ unit: "days", remaining: 0, urgency: "due" });
});

it.each([
  [16_990, "2026-02-01", { unit: "km", remaining: 10 }],
  [12_010, "2027-02-02", { unit: "days", remaining: -2 }],
])("at %i km on %s counts the interval that ends first", (mileageKm, today, expected) => {
  const intervals = { intervalKm: 5000, intervalMonths: 12 };

  expect(calculateStatus(intervals, mileageKm, today)).toMatchObject(expected);
});

it("counts from the last service, also when it is ahead of the vehicle's mileage", () => {
  const lastService = { ...buildReminder(), occurredOn: "2026-02-01", mileageKm: 12_600 };

  expect(calculateStatus({ lastService }, 12_550)).toMatchObject({ remaining: 500, progress: 0 });
});

it("ranks by what remains, not by the used share", () => {
  const tyres = buildReminder({ serviceType: "tyres", intervalKm: 10_000, startMileageKm: 3000 });

  const statuses = calculateStatuses([tyres, buildReminder()], 12_100);

  expect(statuses.map(({ reminder }) => reminder.serviceType)).toEqual(["chain", "tyres"]);
});

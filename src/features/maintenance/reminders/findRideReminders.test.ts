import type { Ride } from "@/features/rides/types";
import { buildReminder } from "@/testing/fakeMaintenance";
import { createServerRide } from "@/testing/FakeRideServer";
import { buildVehicle } from "@/testing/fakeVehicles";

import { findRideReminders } from "./findRideReminders";

// Due at 12,500 km.
const REMINDER = buildReminder();
const PENDING = { mileageStatus: "available", isMileagePending: true } as const;

function buildRide(id: string, overrides: Partial<Ride> = {}): Ride {
  return {
    ...createServerRide({ id, distanceM: 30_000, mileageStatus: "added" }),
    isLocal: false,
    uploadState: "uploaded",
    isMileagePending: false,
    ...overrides,
  };
}

function listDueRideIds(rides: Ride[], mileageKm: number, mileageSetAt: string | null = null) {
  const vehicle = buildVehicle({ mileageKm, mileageSetAt });
  return rides
    .map(({ id }) => id)
    .filter((id) => findRideReminders(id, vehicle, rides, [REMINDER]).length > 0);
}

it("names only the ride that passed the due mileage", () => {
  const rides = [buildRide("third"), buildRide("second"), buildRide("first")];

  expect(listDueRideIds(rides, 12_540)).toEqual(["second"]);
});

it("counts rides whose mileage has not uploaded", () => {
  const rides = [buildRide("second", PENDING), buildRide("first", PENDING)];

  expect(listDueRideIds(rides, 12_510)).toEqual(["second"]);
});

it("ignores a ride that the rider has not added", () => {
  expect(listDueRideIds([buildRide("first", { mileageStatus: "available" })], 12_510)).toEqual([]);
});

it("ignores a ride that a later odometer reading covers", () => {
  expect(listDueRideIds([buildRide("first")], 12_510, "2999-01-01T00:00:00Z")).toEqual([]);
});

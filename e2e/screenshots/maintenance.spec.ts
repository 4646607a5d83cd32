import type { TFunction } from "i18next";

import { readData } from "@/api/client";

import { holdRequests } from "../support/holdRequests";
import { createListing } from "../support/listings";
import {
  createFuelEntry,
  createReminder,
  createServiceEntry,
  getDateDaysAgo,
} from "../support/maintenance";
import type { Phone } from "../support/Phone";
import type { Rider } from "../support/riders";
import { failRequests, uploadRide } from "../support/rides";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";

const LONG_NAME = "앞 서스펜션 포크 오일과 더스트 실 교환";

async function openVehicle(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t("garage.title"));
  await phone.pressRow("Yamaha MT-07");
}

async function scrollTo(phone: Phone, text: string): Promise<void> {
  await phone.getText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

/** Fills the logs of a vehicle at 12,480 km, whose chain is due in 120 km. */
async function fillLogs(rider: Rider, vehicleId: string): Promise<void> {
  const start = { startOn: getDateDaysAgo(30), startMileageKm: 12_000 };
  const forkOil = { serviceType: "custom", customName: LONG_NAME } as const;
  await createReminder(rider, vehicleId, { ...start, serviceType: "chain", intervalKm: 500 });
  await createReminder(rider, vehicleId, {
    ...start,
    ...forkOil,
    intervalKm: 20_000,
    intervalMonths: 24,
  });
  const services = [
    { serviceType: "chain" },
    { serviceType: "engine_oil", costKrw: 78_000, note: "10W-40 합성유, 오일 필터 교환" },
    { ...forkOil, costKrw: 120_000 },
    { serviceType: "brakes", costKrw: 64_000 },
    { serviceType: "inspection", costKrw: 15_000 },
    { serviceType: "tyres", costKrw: 380_000 },
  ] as const;
  for (const [index, service] of services.entries()) {
    await createServiceEntry(rider, vehicleId, {
      ...service,
      occurredOn: getDateDaysAgo(19 + 40 * index),
      mileageKm: 12_100 - 800 * index,
    });
  }
  for (let index = 0; index < 14; index++) {
    await createFuelEntry(rider, vehicleId, {
      occurredOn: getDateDaysAgo(1 + 11 * index),
      mileageKm: 12_460 - 220 * index,
      volumeMl: 9120 + 310 * (index % 3),
      costKrw: 15_400 + 520 * (index % 3),
      isFullTank: index !== 1,
      hasMissedFill: index === 3,
    });
  }
}

test("empty logs and forms", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  await phone.launch(rider);
  await openVehicle(phone, t);
  await phone.pressRow(t("maintenance.service.title"));
  await expect(phone.getText(t("maintenance.service.emptyTitle"))).toBeVisible();
  await saveScreenshot("maintenance-service-empty");
  await phone.pressButton(
    t("maintenance.reminders.suggestNamed", { name: t("maintenance.types.engine_oil") }),
  );
  await saveScreenshot("maintenance-reminder-form");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("maintenance.service.add"));
  await phone.pressButton(t("common.save"));
  await saveScreenshot("maintenance-service-form");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.back"));

  await phone.pressRow(t("maintenance.fuel.title"));
  await expect(phone.getText(t("maintenance.fuel.emptyTitle"))).toBeVisible();
  await saveScreenshot("maintenance-fuel-empty");
  await phone.pressButton(t("maintenance.fuel.add"));
  await phone.getInput(t("maintenance.fields.mileage")).fill("126000");
  await phone.getInput(t("maintenance.fuel.volume")).fill("9.4");
  await phone.getInput(t("maintenance.fields.cost")).fill("15900");
  await phone.pressButton(t("common.save"));
  await expect(phone.getButton(t("maintenance.jump.cancel"))).toBeVisible();
  await saveScreenshot("maintenance-jump");
  await phone.pressButton(t("maintenance.jump.cancel"));
  await saveScreenshot("maintenance-fuel-form");
  await phone.getInput(t("maintenance.fields.mileage")).fill("12600");
  await phone.pressButton(t("common.save"));
  await expect(phone.getButton(t("maintenance.odometer.confirm"))).toBeVisible();
  await saveScreenshot("maintenance-mileage-offer");
});

test("filled logs", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider);
  await fillLogs(rider, vehicle.id);
  const listing = await createListing(rider, {
    vehicleId: vehicle.id,
    includesServiceHistory: true,
    modelText: "Z650",
  });
  await phone.launch(rider);
  await expect(phone.getText(/120/)).toBeVisible();
  await saveScreenshot("maintenance-home");
  await openVehicle(phone, t);
  await saveScreenshot("maintenance-vehicle");
  await scrollTo(phone, t("maintenance.costs.spending"));
  await saveScreenshot("maintenance-vehicle-costs");
  await phone.pressRow(t("maintenance.fuel.title"));
  await saveScreenshot("maintenance-fuel-log");
  await scrollTo(phone, t("maintenance.fuel.tags.partial"));
  await saveScreenshot("maintenance-fuel-entries");
  await phone.pressButton(t("common.back"));
  await phone.pressRow(t("maintenance.service.title"));
  await saveScreenshot("maintenance-reminders");
  await scrollTo(phone, t("maintenance.service.history"));
  await saveScreenshot("maintenance-service-entries");
  await phone.pressButton(t("common.back"));

  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("market.sellThisBike"));
  await scrollTo(phone, t("maintenance.listing.attach"));
  await saveScreenshot("maintenance-listing-form");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.back"));
  await phone.openTab(t("market.title"));
  await expect(phone.getButton(/Z650/)).toBeVisible();
  await saveScreenshot("maintenance-listing-card");
  await phone.page.getByRole("button", { name: /Z650/ }).first().click();
  await scrollTo(phone, t("maintenance.listing.notice"));
  await saveScreenshot("maintenance-listing");
  // Every test shares one Market.
  await readData(rider.api.DELETE("/listings/{id}", { params: { path: { id: listing.id } } }));
});

test("editing and deleting", async ({ phone, rider, t, saveScreenshot }) => {
  async function saveEditAndDeletion(name: string, deleteLabel: string): Promise<void> {
    await saveScreenshot(`maintenance-${name}-edit`);
    await phone.pressButton(deleteLabel);
    await saveScreenshot(`maintenance-${name}-delete`);
    await phone.pressButton(t("common.cancel"));
  }

  await fillLogs(rider, (await createVehicle(rider)).id);
  await phone.launch(rider);
  await openVehicle(phone, t);
  await phone.pressRow(t("maintenance.service.title"));
  await phone.pressButton(t("maintenance.reminders.editNamed", { name: LONG_NAME }));
  await saveEditAndDeletion("reminder", t("maintenance.reminders.delete"));
  await phone.pressButton(t("common.close"));
  await phone.pressButton(/120,000/);
  await saveEditAndDeletion("service", t("maintenance.entry.delete"));
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.back"));

  await phone.pressRow(t("maintenance.fuel.title"));
  await phone.pressButton(/12,460/);
  await saveEditAndDeletion("fuel", t("maintenance.entry.delete"));
  await phone.getInput(t("maintenance.fuel.volume")).fill("912");
  await phone.getInput(t("maintenance.fields.cost")).clear();
  await phone.pressButton(t("common.save"));
  await saveScreenshot("maintenance-fuel-errors");
});

test("failed service log", async ({ phone, rider, t, saveScreenshot }) => {
  await createVehicle(rider);
  const failLog = await holdRequests(phone.page, /\/reminders$|service-entries/);
  await phone.launch(rider);
  await openVehicle(phone, t);
  await phone.pressRow(t("maintenance.service.title"));
  await saveScreenshot("maintenance-service-loading");
  failLog();
  await expect(phone.getText(t("maintenance.reminders.loadFailed"))).toBeVisible();
  await saveScreenshot("maintenance-service-failed");
});

test("due after a ride, offline and failed", async ({ phone, rider, t, saveScreenshot }) => {
  const vehicle = await createVehicle(rider, { mileageKm: 0 });
  await createReminder(rider, vehicle.id, {
    serviceType: "chain",
    intervalKm: 5,
    startOn: getDateDaysAgo(3),
    startMileageKm: 0,
  });
  await uploadRide(rider, {
    vehicle,
    startedAt: new Date(Date.now() - 3_600_000),
    title: "북한강",
  });
  const failFuelLog = await holdRequests(phone.page, /fuel-entries/);
  await failRequests(phone.page, /running-costs/, 500, "internal_error");
  await phone.launch(rider);
  await phone.pressRow("북한강");
  await phone.pressButton(t("rides.mileage.confirm"));
  await scrollTo(phone, t("maintenance.reminders.rideAction"));
  await saveScreenshot("maintenance-ride");
  await phone.pressButton(t("common.back"));
  await openVehicle(phone, t);
  await scrollTo(phone, t("maintenance.costs.loadFailed"));
  await saveScreenshot("maintenance-vehicle-overdue");
  await phone.pressRow(t("maintenance.fuel.title"));
  await saveScreenshot("maintenance-fuel-loading");
  failFuelLog();
  await expect(phone.getText(t("maintenance.fuel.loadFailed"))).toBeVisible();
  await saveScreenshot("maintenance-fuel-failed");
  await phone.pressButton(t("common.back"));
  await phone.setOffline(true);
  await phone.pressRow(t("maintenance.service.title"));
  await saveScreenshot("maintenance-service-offline");
});

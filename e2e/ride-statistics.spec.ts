import { OVERLAID_ROUTE_STROKES } from "@/theme/routeStyle";
import { formatDistanceKm } from "@/utils/formatNumber";

import { expect, test } from "./support/fixtures";
import { holdPosition, travelDistance } from "./support/location";
import { finishRide, listServerRides, selectRideAction, uploadRide } from "./support/rides";
import { createVehicle } from "./support/vehicles";

test("periods follow the phone's time zone, overall and per bike", async ({ phone, rider }) => {
  const vehicle = await createVehicle(rider);
  const scooter = await createVehicle(rider, { manualBrand: "Honda", manualModel: "PCX" });
  const startedAt = new Date("2026-12-31T15:30Z");
  await uploadRide(rider, { vehicle, startedAt, title: "First sunrise" });
  await uploadRide(rider, {
    vehicle: scooter,
    startedAt: new Date("2026-12-31T14:30Z"),
    durationSeconds: 200,
    title: "Last errand",
  });
  const [januaryM = 0, decemberM = 0] = (await listServerRides(rider)).map(
    (ride) => ride.distanceM,
  );
  const expectDistance = (distanceM: number) =>
    expect(phone.page.getByTestId("statistics-distance")).toContainText(
      `${formatDistanceKm(distanceM)} km`,
    );
  await phone.page.clock.setSystemTime(new Date("2027-01-20T03:00Z"));
  await phone.launch(rider);

  await phone.pressButton(/^Statistics, January · 1 ride,/);
  await expectDistance(januaryM);
  await phone.pressButton("Previous month");
  await expect(phone.getText("December 2026")).toBeVisible();
  await expectDistance(decemberM);

  await phone.openTab("All time");
  await expectDistance(januaryM + decemberM);
  await expect(phone.getText("First sunrise")).toBeVisible();
  const [{ color }] = OVERLAID_ROUTE_STROKES;
  const lines = phone.page.getByTestId("statistics-map").locator(`path[stroke="${color}"]`);
  // Each ride has two segments.
  await expect(lines).toHaveCount(4);

  await phone.pressButton("Honda PCX");
  await expectDistance(decemberM);
  await expect(phone.getText("Last errand")).toBeVisible();
});

test("an offline ride counts once, from Finish to its deletion", async ({ phone, rider }) => {
  const expectMonth = (totals: string) =>
    expect(phone.getButton(new RegExp(`^Statistics, \\w+ · ${totals}$`))).toBeVisible();
  await createVehicle(rider);
  await phone.launch(rider);
  await expectMonth("0 rides, 0 km");

  await phone.setOffline(true);
  await holdPosition(phone);
  await phone.pressButton("Start ride");
  await travelDistance(phone, 1000);
  await finishRide(phone);
  await expect(phone.page.getByTestId("ride-distance")).toBeVisible();
  await phone.restart();
  await expectMonth("1 ride, 1 km");

  await phone.setOffline(false);
  await expect(phone.getText("Waiting to upload")).toBeHidden();
  await expect.poll(async () => (await listServerRides(rider))[0]?.isUploadComplete).toBe(true);
  await expectMonth("1 ride, 1 km");

  await phone.setOffline(true);
  await phone.pressButton(/ ride.*1\.0 km/);
  await selectRideAction(phone, "Delete ride");
  await phone.pressButton("Delete");
  await expectMonth("0 rides, 0 km");
});

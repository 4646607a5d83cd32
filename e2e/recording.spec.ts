import { expect, test } from "./support/fixtures";
import { setLocation, travelDistance } from "./support/location";
import { expectDistanceKm, expectSegmentCount, startRide } from "./support/recording";

test("a ride continues after a restart halfway", async ({ phone, rider }) => {
  await startRide(phone, rider);
  await travelDistance(phone, 600);
  await expectDistanceKm(phone, 0.6);

  await phone.restart();
  await phone.pressButton("Return to your ride");
  await travelDistance(phone, 600);

  await expectDistanceKm(phone, 1.2);
  await expectSegmentCount(phone, 1);
  await phone.pressButton("Finish");
  await phone.pressButton("Finish ride");
  await expect
    .poll(async () => (await rider.api.GET("/rides")).data?.items)
    .toMatchObject([{ state: "finished", distanceM: expect.closeTo(1200, -2) }]);
});

test("a restart that finds updates stopped reports the gap and does not count it", async ({
  phone,
  rider,
}) => {
  await startRide(phone, rider);
  await travelDistance(phone, 600);
  await expectDistanceKm(phone, 0.6);
  await setLocation(phone, { stopsOnRestart: true });

  await phone.restart();
  await phone.pressButton("Return to your ride");
  await travelDistance(phone, 400);

  await expect(phone.getText("3 min not recorded")).toBeVisible();
  await expectDistanceKm(phone, 1);
  await expectSegmentCount(phone, 2);
});

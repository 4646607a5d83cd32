import { expect, test } from "../support/fixtures";
import { skipDistance, travelDistance } from "../support/location";
import { expectDistanceKm, expectSegmentCount, startRide } from "../support/recording";

test("a pause adds no distance and splits the route in two", async ({ phone, rider }) => {
  await startRide(phone, rider);
  await travelDistance(phone, 500);

  await phone.pressButton("Pause");
  await expect(phone.getButton("Resume")).toBeVisible();
  await skipDistance(phone, 300);
  await expectDistanceKm(phone, 0.5);
  await phone.pressButton("Resume");
  await expect(phone.getButton("Pause")).toBeEnabled();
  await travelDistance(phone, 400);

  await expectDistanceKm(phone, 0.9);
  await expectSegmentCount(phone, 2);
});

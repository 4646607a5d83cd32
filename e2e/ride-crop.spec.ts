import { readData } from "@/api/client";
import { formatDistanceKm } from "@/utils/formatNumber";

import { expect, test } from "./support/fixtures";
import { dragHandle, selectRideAction, uploadRide } from "./support/rides";
import { createVehicle } from "./support/vehicles";

test("a crop changes the ride, the mileage and the statistics, and can be undone", async ({
  phone,
  rider,
}) => {
  const vehicle = await createVehicle(rider, { mileageKm: 0 });
  const id = await uploadRide(rider, { vehicle, startedAt: new Date(), title: "Forgot to finish" });
  const params = { path: { id } };
  const fetchRide = () => readData(rider.api.GET("/rides/{id}", { params }));
  const fetchMileageKm = async () =>
    (await readData(rider.api.GET("/vehicles"))).items[0]?.mileageKm;
  const original = await readData(rider.api.POST("/rides/{id}/mileage", { params }));
  await phone.launch(rider);
  await phone.pressButton(/Forgot to finish/);

  await test.step("crop both ends", async () => {
    await selectRideAction(phone, "Crop ride");
    await dragHandle(phone, "End", -120);
    await dragHandle(phone, "Start", 30);
    await phone.pressButton("Start later");
    const previewText = await phone.page.getByTestId("crop-distance").textContent();
    await phone.pressButton("Save crop");
    await expect(phone.getText("Cropped")).toBeVisible();

    const cropped = await fetchRide();
    const distance = `${formatDistanceKm(cropped.distanceM)} km`;
    expect(cropped.crop?.fromSeq).toBeGreaterThan(0);
    expect(cropped.distanceM).toBeLessThan(0.7 * original.distanceM);
    expect(previewText).toContain(distance);
    await expect(phone.page.getByTestId("ride-distance")).toHaveText(distance);
    expect(await fetchMileageKm()).toBe(Math.round(cropped.distanceM / 1000));

    await phone.pressButton("Back");
    await phone.pressButton(/^Statistics,/);
    await expect(phone.page.getByTestId("statistics-distance")).toContainText(distance);
  });

  await test.step("restore the whole ride", async () => {
    await phone.pressButton(/Forgot to finish/);
    await selectRideAction(phone, "Change or undo crop");
    await phone.pressButton("Restore whole ride");
    await expect(phone.getText("Whole ride restored")).toBeVisible();

    expect(await fetchRide()).toEqual(original);
    expect(await fetchMileageKm()).toBe(Math.round(original.distanceM / 1000));
  });
});

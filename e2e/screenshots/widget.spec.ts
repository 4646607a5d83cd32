import { holdPosition } from "../support/location";
import { expect, test } from "../support/screenshots";
import { createVehicle } from "../support/vehicles";
import { placeWidget } from "../support/widget";

test("widget states", async ({ phone, rider, t, saveScreenshot }, { project }) => {
  await phone.launch();
  const widget = await placeWidget(phone);
  async function saveWidget(name: string, expectedText: string) {
    await expect(widget).toContainText(expectedText);
    const variant = project.name.replace("screenshots-", "");
    await widget.screenshot({ path: `build/screenshots/${variant}/widget-${name}.png` });
  }

  await saveWidget("signed-out", t("widget.signedOut"));
  await phone.launch(rider);
  await saveWidget("empty-garage", t("widget.emptyGarage"));

  await createVehicle(rider);
  await createVehicle(rider, {
    manualBrand: "Harley-Davidson",
    manualModel: "CVO Road Glide Limited Anniversary Edition",
  });
  await phone.page.clock.setSystemTime(Date.now() + 60_000);
  await phone.restart();
  await saveWidget("vehicle", "Yamaha MT-07");

  await phone.openTab(t("garage.title"));
  await phone.pressButton(/Harley-Davidson/);
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("widget.choose"));
  await saveWidget("long-name", "Harley-Davidson");
  await saveScreenshot("widget-sheet");
  await phone.pressButton(t("widget.sheet.close"));
  await saveScreenshot("widget-mark");

  await phone.setDeviceState("links", { url: "hairpin://ride?vehicleId=deleted" });
  await expect(phone.getText(t("recording.ready.unknownVehicle"))).toBeVisible();
  await saveScreenshot("widget-unknown-vehicle");

  await holdPosition(phone);
  await phone.pressButton(t("recording.start"));
  await saveWidget("recording", t("widget.recording"));
});

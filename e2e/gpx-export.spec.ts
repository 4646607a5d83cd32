import { readData } from "@/api/client";

import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { selectRideAction, uploadRide } from "./support/rides";
import { createVehicle } from "./support/vehicles";

const TITLE = "북악 <loop> & back";
const STARTED_AT = new Date("2026-12-31T15:30Z");

async function waitForBrowserUrl(phone: Phone): Promise<string> {
  const getUrl = async () => (await phone.getDeviceState<{ url: string }>("browser")).url;
  await expect.poll(getUrl).not.toBe("");
  return getUrl();
}

/** Runs in the page, whose XML parser is independent of the server's GPX library. */
function parseGpx(text: string) {
  const gpx = new DOMParser().parseFromString(text, "application/xml");
  return {
    version: gpx.documentElement.getAttribute("version"),
    name: gpx.querySelector("trk > name")?.textContent,
    firstTime: gpx.querySelector("trkpt > time")?.textContent,
    pointCounts: Array.from(gpx.querySelectorAll("trkseg"), ({ children }) => children.length),
  };
}

test("a ride downloads as GPX", async ({ phone, rider }) => {
  const vehicle = await createVehicle(rider);
  await uploadRide(rider, { vehicle, startedAt: STARTED_AT, durationSeconds: 100, title: TITLE });
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await selectRideAction(phone, "Export as GPX");

  const response = await fetch(await waitForBrowserUrl(phone));

  expect(decodeURIComponent(response.headers.get("Content-Disposition") ?? "")).toContain(
    "2027-01-01 북악 loop & back.gpx",
  );
  expect(await phone.page.evaluate(parseGpx, await response.text())).toEqual({
    version: "1.1",
    name: TITLE,
    firstTime: "2026-12-31T15:30:00Z",
    pointCounts: [60, 41],
  });
});

test("the account downloads as a zip until the rider signs out", async ({ phone, rider }) => {
  const vehicle = await createVehicle(rider);
  const rideId = await uploadRide(rider, { vehicle, startedAt: STARTED_AT, durationSeconds: 100 });
  await phone.launch(rider);
  await phone.pressButton("My profile and settings");
  await phone.pressButton("Export my data");
  await phone.pressButton("Download zip");
  const url = await waitForBrowserUrl(phone);

  // A zip's directory holds the file names uncompressed.
  const zipText = await (await fetch(url)).text();
  expect(zipText).toContain(`rides/2027-01-01 Yamaha MT-07 ${rideId}.gpx`);
  expect(zipText).toContain("data/vehicles.json");

  const { refreshToken } = rider.credentials;
  await readData(rider.api.POST("/auth/logout", { body: { refreshToken } }));
  expect((await fetch(url)).status).toBe(410);
});

import { i18n } from "@/locales/i18n";

import { getWidgetContent, type WidgetAccount } from "./getWidgetContent";
import { createRideUrl, parseRideUrl } from "./rideLink";

const OLDEST = { id: "oldest", name: "Yamaha MT-07" };
const NEWEST = { id: "newest", name: "Honda Super Cub" };

function getContent(overrides: Partial<WidgetAccount>) {
  const account = { ownedVehicles: [OLDEST, NEWEST], chosenVehicleId: NEWEST.id, activeRide: null };
  return getWidgetContent({ ...account, ...overrides }, i18n.t);
}

describe("getWidgetContent", () => {
  it("shows the chosen vehicle and links to it", () => {
    expect(getContent({})).toEqual({
      caption: "Hairpin",
      title: "Honda Super Cub",
      buttonLabel: "Ride",
      url: "hairpin://ride?vehicleId=newest",
    });
  });

  it.each([null, "deleted"])(
    "shows the oldest vehicle when the choice is %s",
    (chosenVehicleId) => {
      expect(getContent({ chosenVehicleId }).title).toBe(OLDEST.name);
    },
  );

  it("asks to sign in, and links to no vehicle, while signed out", () => {
    expect(getWidgetContent(null, i18n.t)).toMatchObject({
      title: "Sign in to ride",
      url: "hairpin://ride",
    });
  });

  it("offers to add a bike to an empty garage", () => {
    expect(getContent({ ownedVehicles: [] }).buttonLabel).toBe("Add a bike");
  });

  it("does not call a garage empty before it has loaded", () => {
    expect(getContent({ ownedVehicles: undefined }).title).toBe("Ready to ride?");
  });

  it.each([
    [false, "Recording"],
    [true, "Paused"],
  ])("shows the active ride's vehicle when isPaused is %s", (isPaused, caption) => {
    expect(getContent({ activeRide: { vehicle: OLDEST, isPaused } })).toMatchObject({
      caption,
      title: OLDEST.name,
      buttonLabel: "Back to ride",
    });
  });

  it("follows a rename during a ride", () => {
    const activeRide = { vehicle: { ...OLDEST, name: "Previous name" }, isPaused: false };

    expect(getContent({ activeRide }).title).toBe(OLDEST.name);
  });
});

describe("parseRideUrl", () => {
  it.each([
    [createRideUrl("a b&c"), { vehicleId: "a b&c" }],
    [createRideUrl(), {}],
    ["hairpin://ride/?vehicleId=", {}],
    ["hairpin://ride?start=true&vehicleId=a", { vehicleId: "a" }],
    ["hairpin://rides", null],
    ["https://ride?vehicleId=a", null],
    ["exp+hairpin://expo-development-client/?url=hairpin://ride", null],
    ["", null],
  ])("reads %j as %j", (url, expected) => {
    expect(parseRideUrl(url)).toEqual(expected);
  });
});

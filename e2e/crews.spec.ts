import type { Route } from "@playwright/test";

import { readData } from "@/api/client";

import { createCrew, openCrew, sendMessages } from "./support/crews";
import { pickDateTime } from "./support/dateTime";
import { expect, test } from "./support/fixtures";
import { Phone } from "./support/Phone";
import { createRider } from "./support/riders";

test("messages sent during a disconnection appear once and in order", async ({ phone, rider }) => {
  const leader = await createRider("Minjun");
  const crew = await createCrew(leader, [rider]);
  await openCrew(phone, rider, crew.name);
  await sendMessages(leader, crew.id, ["message 1"]);
  await expect(phone.getText("message 1")).toBeVisible();

  await phone.setOffline(true);
  await sendMessages(leader, crew.id, ["message 2", "message 3"]);
  const messages = phone.page.getByText(/^message \d$/);
  await expect(messages).toHaveCount(1);
  await phone.setOffline(false);

  // The list is inverted, so the latest message is first in the document.
  await expect(messages).toHaveText(["message 3", "message 2", "message 1"]);
});

test("older messages load without moving the visible ones", async ({ phone, rider }) => {
  const authors = await Promise.all(["Minjun", "Seoyeon", "Doyun", "Haeun"].map(createRider));
  const crew = await createCrew(rider, authors);
  for (const [authorIndex, author] of authors.entries()) {
    const texts = Array.from(
      { length: 15 },
      (_, index) => `message ${authorIndex * 15 + index + 1}`,
    );
    await sendMessages(author, crew.id, texts);
  }
  const olderRoute = new Promise<Route>((resolve) => void phone.page.route(/beforeSeq/, resolve));
  await openCrew(phone, rider, crew.name);
  const oldestLoaded = phone.getText("message 12");
  const list = phone.page.getByTestId("message-list");
  const scrollToOldest = () =>
    list.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await expect(async () => {
    await scrollToOldest();
    await expect(oldestLoaded).toBeInViewport({ timeout: 500 });
  }).toPass();
  const initialBox = await oldestLoaded.boundingBox();

  await (await olderRoute).continue();

  await expect(phone.getText("message 1")).toBeAttached();
  expect(await oldestLoaded.boundingBox()).toEqual(initialBox);
});

test("a removed member's open board closes", async ({ phone, rider }) => {
  const leader = await createRider("Minjun");
  const crew = await createCrew(leader, [rider]);
  await openCrew(phone, rider, crew.name);
  await expect(phone.getText("No messages yet")).toBeVisible();

  const path = { id: crew.id, userId: rider.credentials.accountId };
  await readData(leader.api.PUT("/crews/{id}/removals/{userId}", { params: { path } }));

  await expect(phone.getText(/^The leader removed you/)).toBeVisible();
});

test("a ride planned in Seoul shows in a member's own time zone on Home", async ({
  phone,
  rider,
  browser,
}) => {
  const member = await createRider("Seoyeon");
  const crew = await createCrew(rider, [member]);
  await openCrew(phone, rider, crew.name);
  await phone.openTab("Schedules");
  await phone.pressButton("Plan a ride");
  await phone.getInput("Title").fill("Sunrise ride");
  await pickDateTime(phone, "Date", "2100-01-16");
  await pickDateTime(phone, "Time", "06:30");
  await phone.getInput("Meeting point").fill("Yangsu station");
  await phone.pressButton("Save");
  await expect(phone.getText(/^16 Jan 2100 06:30/)).toBeVisible();

  const context = await browser.newContext({ timezoneId: "Europe/London" });
  const londonPhone = new Phone(await context.newPage());
  await londonPhone.launch(member);

  await expect(londonPhone.getText(/^15 Jan 2100 21:30/)).toBeVisible();
  await context.close();
});

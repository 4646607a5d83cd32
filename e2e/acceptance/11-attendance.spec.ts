import { createCrew, createSchedule, openCrew } from "../support/crews";
import { expect, test } from "../support/fixtures";
import { createRider } from "../support/riders";

test("Going adds one to its count, and Maybe moves it, on both phones", async ({
  phone,
  secondPhone,
  rider,
}) => {
  const leader = await createRider("Minjun");
  const crew = await createCrew(leader, [rider]);
  await createSchedule(leader, crew.id);
  await Promise.all([openCrew(phone, rider, crew.name), openCrew(secondPhone, leader, crew.name)]);
  for (const device of [phone, secondPhone]) await device.pressButton(/^New ride Lake loop/);

  async function expectAnswers(names: string[]) {
    for (const { page } of [phone, secondPhone]) {
      for (const name of names) {
        await expect(page.getByRole("radio", { name, exact: true })).toBeVisible();
      }
    }
  }

  await phone.page.getByRole("radio", { name: "Going, 0", exact: true }).click();
  await expectAnswers(["Going, 1", "Maybe, 0"]);

  await phone.page.getByRole("radio", { name: "Maybe, 0" }).click();
  await expectAnswers(["Going, 0", "Maybe, 1"]);
  await expect(secondPhone.page.getByTestId("attendees-maybe")).toContainText(rider.nickname);
});

import { createCrew, openCrew, sendMessages } from "../support/crews";
import { expect, test } from "../support/fixtures";
import { createRider } from "../support/riders";

const DELIVERY_TIMEOUT_MS = 2_000;

test("a message appears on the other member's phone within 2 s", async ({
  phone,
  secondPhone,
  rider,
}) => {
  const member = await createRider("Seoyeon");
  const crew = await createCrew(rider, [member]);
  await Promise.all([openCrew(phone, rider, crew.name), openCrew(secondPhone, member, crew.name)]);
  await expect(secondPhone.getText("No messages yet")).toBeVisible();

  await phone.getInput("Message").fill("토요일 9시에 봐요");
  await phone.pressButton("Send");

  await expect(secondPhone.getText("토요일 9시에 봐요")).toBeVisible({
    timeout: DELIVERY_TIMEOUT_MS,
  });
  await expect(phone.page.getByText("토요일 9시에 봐요")).toHaveCount(1);
});

test("a non-member cannot open the board", async ({ phone, rider }) => {
  const crew = await createCrew(await createRider("Minjun"));
  await phone.launch(rider);
  await phone.openTab("Crews");
  await phone.page.getByPlaceholder("Search by name").fill(crew.name);

  await phone.pressButton(new RegExp(`^${crew.name}`));

  await expect(phone.getText("The board and schedules are for members only.")).toBeVisible();
  await expect(phone.page.getByRole("tab", { name: "Board" })).toHaveCount(0);
  const history = await rider.api.GET("/crews/{id}/messages", {
    params: { path: { id: crew.id } },
  });
  expect(history.response.status).toBe(403);
  expect(await sendMessages(rider, crew.id, ["hello"])).toMatchObject([
    { error: { code: "not_crew_member" } },
  ]);
});

import type { Route } from "@playwright/test";

import { readData, type Schemas } from "@/api/client";

import { createCrew, createSchedule, openCrew, sendMessages } from "../support/crews";
import { createRider, signInRider } from "../support/riders";
import { expect, test } from "../support/screenshots";
import { failRequests } from "../support/rides";

const DEMO_CREW = "한강 투어러즈";
const SEARCH_URL = /\/crews\?/;
const SERVER_ERROR = {
  status: 500,
  json: { code: "internal_error" },
  headers: { "Access-Control-Allow-Origin": "*" },
};

test("a leader's crew", async ({ phone, t, saveScreenshot }) => {
  await phone.launch(await signInRider("minjun@example.com", "hairpin-demo"));
  await phone.getText(t("crews.schedule.next")).scrollIntoViewIfNeeded();
  await saveScreenshot("crews-home");
  await phone.openTab(t("crews.title"));
  await expect(phone.getText(t("crews.mine"))).toBeVisible();
  await saveScreenshot("crews-list");

  await phone.pressButton(new RegExp(`^${DEMO_CREW}`));
  await expect(phone.getText(/^제가 맨 뒤에서/)).toBeVisible();
  await saveScreenshot("crews-board");
  await phone.pressButton(/^제가 맨 뒤에서/);
  await saveScreenshot("crews-message-menu");
  await phone.pressButton(t("common.close"));
  await phone.page.getByTestId("message-list").evaluate((list) => (list.scrollTop = 700));
  await saveScreenshot("crews-board-notices");

  await phone.openTab(t("crews.tabs.members"));
  await expect(phone.getText(t("crews.leader"))).toBeVisible();
  await saveScreenshot("crews-members");
  await phone.pressButton(t("common.more"));
  await saveScreenshot("crews-menu");
  await phone.pressButton(t("crews.leave.action"));
  await saveScreenshot("crews-leader-leave");
  await phone.pressButton(t("common.cancel"));
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("crews.delete.action"));
  await saveScreenshot("crews-delete");
  await phone.pressButton(t("common.cancel"));
  await phone.pressButton(t("crews.members.menu", { nickname: "서연라이드" }));
  await saveScreenshot("crews-member-menu");
  await phone.pressButton(t("crews.members.transfer"));
  await saveScreenshot("crews-transfer");
  await phone.pressButton(t("common.cancel"));
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("crews.edit"));
  await saveScreenshot("crews-edit");
  await phone.pressButton(t("common.close"));

  await phone.openTab(t("crews.tabs.schedules"));
  await expect(phone.getText("춘천 닭갈비 투어")).toBeVisible();
  await saveScreenshot("crews-schedules");
  await phone.pressButton(/청평호/);
  await expect(phone.page.getByTestId("attendees-going")).toBeVisible();
  await saveScreenshot("crews-schedule");
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("crews.schedule.cancel.action"));
  await saveScreenshot("crews-schedule-cancel");
  await phone.pressButton(t("crews.schedule.cancel.keep"));
  await phone.pressButton(t("common.back"));
  await phone.pressButton(/속초/);
  await saveScreenshot("crews-schedule-cancelled");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("crews.schedule.past"));
  await phone.pressButton(/유명산/);
  await saveScreenshot("crews-schedule-past");
});

test("finding and creating a crew", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await phone.openTab(t("crews.title"));
  await expect(phone.getText(t("crews.discover"))).toBeVisible();
  await saveScreenshot("crews-discover");
  await phone.page.getByPlaceholder(t("crews.searchPlaceholder")).fill("갈매기");
  await expect(phone.getText(t("crews.results"))).toBeVisible();
  await saveScreenshot("crews-search");
  await phone.pressButton(/^부산 갈매기/);
  await expect(phone.getButton(t("crews.join"))).toBeVisible();
  await saveScreenshot("crews-preview");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.region"));
  await saveScreenshot("crews-region-sheet");
  await phone.page.getByRole("radio", { name: t("common.regions.seoul") }).click();
  await expect(phone.getText(t("crews.noMatch.title"))).toBeVisible();
  await saveScreenshot("crews-no-match");

  await phone.pressButton(t("crews.create"));
  await phone.pressButton(t("crews.create"));
  await saveScreenshot("crews-form-errors");
  await phone.getInput(t("crews.form.name")).fill("Sunday Morning Coffee Riders 1");
  await phone.pressButton(t("common.region"));
  await phone.page
    .getByRole("radio", { name: t("common.regions.gyeonggi") })
    .last()
    .click();
  await phone.pressButton(t("crews.styles.casual"));
  await phone.pressButton(t("crews.create"));
  await expect(phone.getText(t("crews.board.emptyTitle"))).toBeVisible();
  await saveScreenshot("crews-board-empty");
  await phone.openTab(t("crews.tabs.schedules"));
  await saveScreenshot("crews-schedules-empty");
  await phone.pressButton(t("crews.schedule.create"));
  await phone.pressButton(t("common.save"));
  await saveScreenshot("crews-schedule-form");
  await phone.pressButton(t("crews.schedule.date"));
  await saveScreenshot("crews-date-sheet");
});

test("failures", async ({ phone, rider, t, saveScreenshot }) => {
  const member = await createRider("Twenty Character Kim");
  const crew = await createCrew(rider, [member]);
  await createSchedule(rider, crew.id, { title: "Lake loop, mountain pass and a long lunch" });
  await sendMessages(member, crew.id, [`https://example.com/${"route".repeat(12)}`]);
  const heldRoute = new Promise<Route>((resolve) => void phone.page.route(/\/messages/, resolve));
  await openCrew(phone, rider, crew.name);
  await saveScreenshot("crews-board-loading");
  await phone.page.route(/\/messages/, (route) => route.fulfill(SERVER_ERROR));
  await (await heldRoute).fulfill(SERVER_ERROR);
  await expect(phone.getText(t("crews.board.loadFailed"))).toBeVisible();
  await saveScreenshot("crews-board-failed");
  await phone.page.unroute(/\/messages/);
  await phone.pressButton(t("common.retry"));

  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openCrew(phone, rider, crew.name);
  await phone.getInput(t("crews.board.input")).fill("Running ten minutes late");
  await phone.pressButton(t("crews.board.send"));
  await saveScreenshot("crews-board-sending");
  await phone.setOffline(true);
  await expect(phone.getButton(t("crews.board.retry"))).toBeVisible({ timeout: 20_000 });
  await saveScreenshot("crews-board-unsent-offline");
  await phone.setOffline(false);
  await phone.getInput(t("crews.board.input")).fill("가나다 ".repeat(501));
  await saveScreenshot("crews-board-too-long");

  const path = { id: crew.id, userId: member.credentials.accountId };
  await readData(rider.api.PUT("/crews/{id}/removals/{userId}", { params: { path } }));
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("crews.removals.title"));
  await expect(phone.getText(t("crews.removals.allow"))).toBeVisible();
  await saveScreenshot("crews-removed-members");
  await phone.getText(t("crews.removals.allow")).click();
  await expect(phone.getText(t("crews.removals.emptyTitle"))).toBeVisible();
  await saveScreenshot("crews-removed-members-empty");
});

test("a member's crew", async ({ phone, page, rider, t, saveScreenshot }) => {
  const leader = await createRider("Minjun");
  const reporters = await Promise.all(Array.from({ length: 5 }, () => createRider()));
  const crew = await createCrew(leader, [rider, ...reporters]);
  const schedule = await createSchedule(leader, crew.id);
  const [message] = await sendMessages(rider, crew.id, ["헬멧 공동구매 하실 분?"]);
  const contentId = (message as Schemas["MessageResponse"]).id;
  const body = { contentType: "crew_message", contentId, reason: "spam" } as const;
  await Promise.all(reporters.map(({ api }) => readData(api.POST("/reports", { body }))));
  await openCrew(phone, rider, crew.name);
  await expect(phone.getText(t("moderation.notice.hidden"))).toBeVisible();
  await saveScreenshot("crews-board-hidden");
  await phone.pressButton(t("common.more"));
  await phone.pressButton(t("crews.leave.action"));
  await saveScreenshot("crews-leave");
  await phone.pressButton(t("common.cancel"));

  await phone.pressButton(new RegExp(schedule.title));
  await failRequests(page, /\/attendance$/, 500, "internal_error");
  await page.getByRole("radio").first().click();
  await expect(phone.getText(t("errors.internal_error"))).toBeVisible();
  await saveScreenshot("crews-answer-failed");
  await readData(leader.api.DELETE("/crews/{id}", { params: { path: { id: crew.id } } }));
  await expect(phone.getText(t("crews.schedule.notFoundTitle"))).toBeVisible();
  await saveScreenshot("crews-schedule-not-found");
});

test("list states", async ({ phone, page, rider, t, saveScreenshot }) => {
  await failRequests(page, SEARCH_URL, 500, "internal_error");
  await phone.launch(rider);
  await phone.openTab(t("crews.title"));
  await expect(phone.getText(t("crews.loadFailed"))).toBeVisible();
  await saveScreenshot("crews-failed");

  await page.route(SEARCH_URL, (route) =>
    route.fulfill({ headers: SERVER_ERROR.headers, json: { items: [], nextCursor: null } }),
  );
  await phone.pressButton(t("common.retry"));
  await expect(phone.getText(t("crews.empty.title"))).toBeVisible();
  await saveScreenshot("crews-empty");
});

test("losing access", async ({ phone, rider, t, saveScreenshot }) => {
  const leader = await createRider("Minjun");
  const crew = await createCrew(leader, [rider]);
  const path = { id: crew.id, userId: rider.credentials.accountId };
  await openCrew(phone, rider, crew.name);
  await readData(leader.api.PUT("/crews/{id}/removals/{userId}", { params: { path } }));
  await expect(phone.getText(t("crews.removedNotice"))).toBeVisible();
  await saveScreenshot("crews-removed");

  await readData(leader.api.DELETE("/crews/{id}", { params: { path } }));
  await phone.setOffline(true);
  await phone.setOffline(false);
  await expect(phone.getText(t("crews.notFound.title"))).toBeVisible();
  await saveScreenshot("crews-not-found");
});

test("a guest", async ({ phone, t, saveScreenshot }) => {
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await phone.openTab(t("crews.title"));
  await saveScreenshot("crews-guest");
});

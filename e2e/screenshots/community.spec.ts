import type { Page } from "@playwright/test";

import { readData } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";

import { uploadDemoPhoto } from "../support/photos";
import {
  createComment,
  createPost,
  getPostCard,
  hideByReports,
  removeAsOperator,
} from "../support/posts";
import { createRider, signInRider } from "../support/riders";
import { failRequests } from "../support/rides";
import { expect, test } from "../support/screenshots";

const SEEDED_TITLE = "해 지기 전에 다녀온 북한강 한 바퀴";
const FEED_URL = /\/posts\?category=/;
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
}

test("feed, post and search", async ({ phone, page, t, saveScreenshot }) => {
  await phone.launch(await signInRider("minjun@example.com", "hairpin-demo"));
  await phone.getButton(t("community.saved.seeAll")).scrollIntoViewIfNeeded();
  await scrollDown(page);
  await saveScreenshot("community-home-saved");
  await phone.pressButton(t("community.saved.seeAll"));
  await saveScreenshot("community-saved");
  await phone.pressButton(t("common.back"));

  await phone.openTab(t("community.title"));
  await saveScreenshot("community-feed");
  await phone.openTab(t("community.categories.advice"));
  await saveScreenshot("community-feed-advice");

  await phone.pressButton(t("community.search.title"));
  await saveScreenshot("community-search");
  await page.getByRole("searchbox").fill("없는말");
  await expect(phone.getText(t("community.search.none"))).toBeVisible();
  await saveScreenshot("community-search-none");
  await page.getByRole("searchbox").fill("출발");
  await expect(phone.getText(SEEDED_TITLE)).toBeVisible();
  await saveScreenshot("community-search-results");

  await phone.getText(SEEDED_TITLE).click();
  await saveScreenshot("community-post");
  await phone.pressButton(t("community.post.viewPhotos"));
  await saveScreenshot("community-post-viewer");
  await phone.pressButton(t("common.close"));
  await scrollDown(page);
  await saveScreenshot("community-post-comments");

  await phone.pressButton(t("community.post.menu"));
  await saveScreenshot("community-post-menu");
  await phone.pressButton(t("moderation.report.action"));
  await saveScreenshot("community-report");
  await page.getByRole("radio", { name: t("moderation.reasons.dangerous") }).click();
  await failRequests(page, /\/reports$/, 429, "rate_limited");
  await phone.pressButton(t("moderation.report.submit"));
  await expect(phone.getText(t("errors.rate_limited"))).toBeVisible();
  await saveScreenshot("community-report-failed");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(/커브타는하은/);
  await saveScreenshot("community-rider");
});

test("feed states", async ({ phone, page, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await page.route(FEED_URL, () => undefined);
  await phone.openTab(t("community.title"));
  await saveScreenshot("community-feed-loading");

  await page.route(FEED_URL, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { items: [], nextCursor: null } }),
  );
  await phone.openTab(t("community.categories.advice"));
  await saveScreenshot("community-feed-empty");

  await failRequests(page, FEED_URL, 500, "internal_error");
  await phone.openTab(t("community.categories.maintenance"));
  await expect(phone.getText(t("community.loadFailed"))).toBeVisible();
  await saveScreenshot("community-feed-failed");

  await page.unrouteAll();
  await phone.openTab(t("community.categories.testride"));
  await expect(phone.getButton(t("community.post.menu"))).toBeVisible();
  await phone.setOffline(true);
  await saveScreenshot("community-feed-offline");
  await phone.getText("스트리트 트리플 RS 40분 시승 후기").click();
  await scrollDown(page);
  await saveScreenshot("community-post-offline");
});

test("compose and own posts", async ({ phone, rider, t, saveScreenshot }) => {
  const hiddenPost = await createPost(rider, { title: "헬멧 공동구매 하실 분" });
  await hideByReports(hiddenPost.id);
  const photo = await uploadDemoPhoto(rider, "naked-blue-dusk");
  const post = await createPost(rider, { title: "체인 청소 주기", photoIds: [photo.id] });
  await phone.launch(rider);
  await phone.openTab(t("community.title"));
  await phone.pressButton(t("community.compose.action"));
  await saveScreenshot("community-compose");
  await phone.getInput(t("community.compose.body")).fill("안개가 걷히는 걸 보고 왔어요.");
  await phone.pressButton(t("community.compose.submit"));
  await saveScreenshot("community-compose-errors");
  await phone.pressButton(t("community.compose.discard"));
  await saveScreenshot("community-compose-discard");
  await phone.pressButton(t("common.keepEditing"));
  await phone.pressButton(t("common.close"));

  await phone.openTab(t("home.tab"));
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("profile.myPosts"));
  await saveScreenshot("community-my-posts");
  await getPostCard(phone, hiddenPost).getByText(hiddenPost.title).click();
  await saveScreenshot("community-post-hidden");
  await phone.pressButton(t("common.back"));

  await getPostCard(phone, post)
    .getByRole("button", { name: t("community.post.menu") })
    .click();
  await saveScreenshot("community-own-post-menu");
  await phone.pressButton(t("common.edit"));
  await saveScreenshot("community-edit");
  await phone.pressButton(t("common.close"));
  await rider.api.DELETE("/posts/{id}", { params: { path: { id: post.id } } });
  await getPostCard(phone, post).getByText(post.title).click();
  await expect(phone.getText(t("community.post.notFoundTitle"))).toBeVisible();
  await saveScreenshot("community-post-not-found");
});

test("a removed post", async ({ phone, rider, t, saveScreenshot }) => {
  const post = await createPost(rider, { title: "고속도로 우회로 최고 속도 기록" });
  await removeAsOperator(post.id);
  await phone.launch(rider);
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("profile.myPosts"));
  await expect(phone.getText(t("moderation.notice.removed"))).toBeVisible();
  await saveScreenshot("community-post-removed");
  await phone.pressButton(t("community.post.menu"));
  await phone.pressButton(t("common.delete"));
  await saveScreenshot("community-post-delete");
  await phone.pressButton(t("common.delete"));
  await expect(phone.getText(t("community.rider.myEmptyMessage"))).toBeVisible();
  await expect(phone.getText(t("community.delete.post.done"))).toBeHidden();
  await saveScreenshot("community-my-posts-empty");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("profile.savedPosts"));
  await saveScreenshot("community-saved-empty");
});

test("comment states", async ({ phone, page, rider, t, saveScreenshot }) => {
  const post = await createPost(await createRider("Seoyeon"), { title: "체인 루브 추천해 주세요" });
  const formerRider = await createRider();
  await createComment(formerRider, post.id, "왁스 타입이 덜 튀어요.");
  const body = { password: formerRider.password, deletesPosts: false };
  await readData(formerRider.api.POST("/me/deletion", { body }));
  const comment = await createComment(rider, post.id, "제 가게에서 싸게 팔아요.");
  await hideByReports(comment.id, "comment");
  await phone.launch(rider);
  await phone.openTab(t("community.title"));
  await phone.openTab(t("community.categories.maintenance"));
  await getPostCard(phone, post).getByText(post.title).click();
  await expect(phone.getText(t("moderation.notice.hidden"))).toBeVisible();
  await scrollDown(page);
  await saveScreenshot("community-comment-hidden");

  await failRequests(page, /\/comments$/, 500, "internal_error");
  await phone.getInput(t("community.comments.placeholder")).fill("저도 궁금해요.");
  await phone.pressButton(t("community.comments.send"));
  await expect(phone.getText(t("errors.internal_error"))).toBeVisible();
  await scrollDown(page);
  await saveScreenshot("community-comment-failed");
});

test("search states", async ({ phone, page, rider, t, saveScreenshot }) => {
  await page.route(/\/posts\/search/, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { items: [], nextCursor: "older" } }),
  );
  await phone.launch(rider);
  await phone.openTab(t("community.title"));
  await phone.pressButton(t("community.search.title"));
  await page.getByRole("searchbox").fill("캬브레터");
  await expect(phone.getButton(t("community.search.older"))).toBeVisible();
  await saveScreenshot("community-search-older");
  await page.getByRole("searchbox").fill("체인 ".repeat(30));
  await expect(phone.getText(t("community.search.tooLongTitle"))).toBeVisible();
  await saveScreenshot("community-search-too-long");
  await failRequests(page, /\/posts\/search/, 500, "internal_error");
  await page.getByRole("searchbox").fill("체인");
  await expect(phone.getText(t("community.search.failed"))).toBeVisible();
  await saveScreenshot("community-search-failed");
});

test("a post with a page of comments and more", async ({ phone, rider, t, saveScreenshot }) => {
  const post = await createPost(rider, { title: "체인 루브 추천해 주세요" });
  for (let index = 0; index <= LIMITS.DEFAULT_PAGE_SIZE; index += 1) {
    await createComment(rider, post.id, "왁스 타입이 덜 튀어요.");
  }
  await phone.launch(rider);
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("profile.myPosts"));
  await phone.getText(post.title).click();
  await phone.getButton(t("community.comments.earlier")).scrollIntoViewIfNeeded();
  await saveScreenshot("community-comments-earlier");
});

test("blocking", async ({ phone, rider, t, saveScreenshot }) => {
  const nickname = "주말마다강원도고갯길을달리는라이더입니다";
  const post = await createPost(await createRider(nickname), { body: "" });
  await phone.launch(rider);
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("profile.blockedRiders"));
  await saveScreenshot("community-blocked-empty");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.back"));

  await phone.openTab(t("community.title"));
  await phone.openTab(t("community.categories.maintenance"));
  await getPostCard(phone, post)
    .getByRole("button", { name: t("community.post.menu") })
    .click();
  await phone.pressButton(t("moderation.block.action"));
  await saveScreenshot("community-block");
  await phone.pressButton(t("moderation.block.confirm"));
  await phone.openTab(t("home.tab"));
  await phone.pressButton(t("profile.open"));
  await phone.pressButton(t("profile.blockedRiders"));
  await expect(phone.getText(t("moderation.block.done", { nickname }))).toBeHidden();
  await saveScreenshot("community-blocked");
});

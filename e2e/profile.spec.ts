import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { getPhotoImages, setNextPhotos } from "./support/photos";
import { createPost, fetchPost, getPostCard } from "./support/posts";
import { createRider, signInRider, type Rider } from "./support/riders";

const DELETED_MESSAGE = "Your account is deleted. Ride safe.";

async function openMy(phone: Phone, rider: Rider) {
  await phone.launch(rider);
  await phone.pressButton("My profile and settings");
}

async function submitDeletion(phone: Phone, rider: Rider) {
  await phone.getText("Delete account").click();
  await phone.getInput("Password").fill(rider.password);
  await phone.pressButton("Delete my account");
  await phone.pressButton("Delete for good");
}

test("a new nickname and avatar appear on the rider's post", async ({ phone, rider }) => {
  const post = await createPost(rider, { category: "ride" });
  await openMy(phone, rider);
  await phone.pressButton("Edit profile");
  await setNextPhotos(phone, ["sport-red-dusk"]);
  await phone.pressButton("Add a photo");
  await phone.getText("Choose from gallery").click();
  await expect(phone.getButton("Change photo")).toBeVisible();
  await phone.getInput("Nickname").fill("바람돌이");
  await phone.pressButton("Save");
  await expect(phone.getText("Profile saved")).toBeVisible();

  await phone.pressButton("Back");
  await phone.openTab("Community");

  const avatarId = String((await fetchPost(rider, post.id)).author?.avatar?.id);
  const card = getPostCard(phone, post);
  await expect(card).toContainText("바람돌이");
  await expect(card.locator("img").and(getPhotoImages(phone, avatarId))).toBeVisible();
});

test("the language outlasts sign-out and a restart", async ({ phone, rider }) => {
  await openMy(phone, rider);
  await phone.getText("Language").click();
  await phone.getText("한국어").click();
  await phone.getText("로그아웃").click();
  await phone.page.getByRole("dialog").getByRole("button", { name: "로그아웃" }).click();
  await expect(phone.getButton("로그인")).toBeVisible();

  await phone.restart();

  await expect(phone.getButton("로그인")).toBeVisible();
});

test("a password change ends the other sessions only", async ({ phone, rider }) => {
  const otherSession = await signInRider(rider.email, rider.password);
  await openMy(phone, rider);
  await phone.getText("Change password").click();
  await phone.getInput("Current password").fill(rider.password);
  await phone.getInput("New password").fill("another long password");

  await phone.pressButton("Save");

  await expect(phone.getText("Password changed. Other devices are signed out.")).toBeVisible();
  expect((await otherSession.api.GET("/me")).response.status).toBe(401);
  expect((await rider.api.GET("/me")).response.status).toBe(200);
});

test("deleting the account signs out and anonymizes a post", async ({ phone, rider }) => {
  const post = await createPost(rider);
  await openMy(phone, rider);

  await submitDeletion(phone, rider);

  await expect(phone.getText(DELETED_MESSAGE)).toBeVisible();
  await expect(phone.getButton("Sign in")).toBeVisible();
  expect((await fetchPost(await createRider(), post.id)).author).toBeNull();
});

test("a deletion whose response is lost still finishes on the phone", async ({ phone, rider }) => {
  await phone.page.route("**/me/deletion", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openMy(phone, rider);

  await submitDeletion(phone, rider);

  await expect(phone.getText(DELETED_MESSAGE)).toBeVisible();
});

test("the public page deletes an account without the app", async ({ page, rider }) => {
  await page.goto(`${process.env.E2E_API_URL}/account-deletion?language=en`);
  await page.getByLabel("E-mail").fill(rider.email);
  await page.getByLabel("Password").fill(rider.password);
  await page.getByLabel("I understand").check();

  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByRole("heading", { name: "Your account is deleted" })).toBeVisible();
  expect((await rider.api.GET("/me")).response.status).toBe(401);
});

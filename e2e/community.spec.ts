import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { addGalleryPhotos } from "./support/photos";
import {
  createPost,
  createUniqueTitle,
  fetchPost,
  getPostCard,
  listOwnPosts,
} from "./support/posts";
import { createRider } from "./support/riders";

async function openMaintenanceFeed(phone: Phone): Promise<void> {
  await phone.openTab("Community");
  await phone.openTab("Maintenance");
}

test("a draft with a photo survives a restart and is posted once", async ({ phone, rider }) => {
  const title = createUniqueTitle();
  await phone.launch(rider);
  await phone.openTab("Community");
  await phone.pressButton("Write a post");
  await phone.getInput("Title").fill(title);
  await addGalleryPhotos(phone, ["landscape-dusk"]);
  await expect(phone.getText("1 / 10")).toBeVisible();
  await phone.waitForCacheSave();

  await phone.restart();
  await phone.openTab("Community");
  await phone.pressButton("Write a post");
  await phone.pressButton("Post");

  await expect(phone.getButton("View photos")).toBeVisible();
  expect(await listOwnPosts(rider)).toMatchObject([{ title, photos: [{}] }]);
});

test("a guest's comment is sent after signing in", async ({ phone, rider }) => {
  const post = await createPost(await createRider("Seoyeon"), { body: "긴 글\n".repeat(60) });
  await phone.launch();
  await phone.pressButton("Look around without an account");
  await openMaintenanceFeed(phone);
  await phone.getText(post.title).click();
  await phone.getInput("Add a comment").fill("좋은 팁이에요");
  await phone.pressButton("Send comment");

  await phone.getInput("E-mail").fill(rider.email);
  await phone.getInput("Password").fill(rider.password);
  await phone.pressButton("Sign in");

  await expect(phone.getText("1 comment")).toBeVisible();
  await expect(phone.getInput("Add a comment")).toBeEmpty();
  await expect(phone.getText("좋은 팁이에요")).toBeInViewport();
});

test("rapid taps on a reaction end as the last one says", async ({ phone, rider }) => {
  const post = await createPost(await createRider("Seoyeon"));
  await phone.launch(rider);
  await openMaintenanceFeed(phone);
  const likeButton = getPostCard(phone, post).getByRole("button", { name: /^Like/ });

  await likeButton.click({ clickCount: 5, delay: 30 });
  await getPostCard(phone, post).getByRole("button", { name: "Save post" }).click();

  // A post's changes are sent in order, so the save arrives last.
  await expect
    .poll(() => fetchPost(rider, post.id))
    .toMatchObject({ isSaved: true, reactionCounts: { like: 1 } });
  await expect(likeButton).toHaveAccessibleName("Like 1");
});

test("a saved post opens from Home after an offline restart", async ({ phone, rider }) => {
  const post = await createPost(await createRider("Seoyeon"));
  await rider.api.PUT("/posts/{id}/save", { params: { path: { id: post.id } } });
  await phone.launch(rider);
  await expect(phone.getText(post.title)).toBeVisible();
  await phone.waitForCacheSave();

  await phone.setOffline(true);
  await phone.restart();
  await phone.getText(post.title).click();

  await expect(phone.getText(post.body)).toBeVisible();
  await expect(phone.getButton("Like 0")).toBeDisabled();
});

test("a blocked rider's post returns after unblocking", async ({ phone, rider }) => {
  const post = await createPost(await createRider("Seoyeon"));
  await phone.launch(rider);
  await openMaintenanceFeed(phone);
  await getPostCard(phone, post).getByRole("button", { name: "Post options" }).click();
  await phone.pressButton("Block rider");
  await phone.pressButton("Block");
  await expect(getPostCard(phone, post)).toBeHidden();

  await phone.openTab("Home");
  await phone.pressButton("My profile and settings");
  await phone.pressButton("Blocked riders");
  await phone.pressButton("Unblock Seoyeon");
  await expect(phone.getText("No blocked riders")).toBeVisible();
  await phone.pressButton("Back");
  await phone.pressButton("Back");
  await phone.openTab("Community");

  await expect(getPostCard(phone, post)).toBeVisible();
});

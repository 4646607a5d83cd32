import { expect, test } from "../support/fixtures";
import { getPhotoImages } from "../support/photos";
import { createRider } from "../support/riders";
import { fetchSharedPostId, uploadRideWithPhotos } from "../support/sharing";

const TITLE = "Lake loop";
const STORY = "Cold start, empty roads.";

test("a ride shared with the route off shows its photos and story, and no map", async ({
  phone,
  secondPhone,
  rider,
}) => {
  const { rideId, photoIds } = await uploadRideWithPhotos(rider, { title: TITLE, story: STORY }, [
    "landscape-dusk",
  ]);
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await phone.pressButton("Share to community");
  await expect(phone.page.getByRole("switch", { name: "Show route" })).not.toBeChecked();
  await phone.pressButton("Share");
  await expect(phone.getText("Shared")).toBeVisible();
  const postId = await fetchSharedPostId(rider, rideId);

  const viewer = await createRider("Minjun");
  await secondPhone.launch(viewer);
  await secondPhone.openTab("Community");
  const card = secondPhone.page.getByTestId(`post-${postId}`);
  await expect(card).toContainText(STORY);
  await expect(card.getByTestId("post-route")).toHaveCount(0);
  await card.getByText(TITLE).click();

  await expect(secondPhone.page.getByRole("heading", { name: TITLE })).toBeVisible();
  await expect(secondPhone.getText(STORY)).toBeVisible();
  await expect(getPhotoImages(secondPhone, String(photoIds[0])).last()).toBeVisible();
  await expect(secondPhone.page.getByTestId("post-route-map")).toHaveCount(0);
  const params = { path: { id: postId } };
  expect((await viewer.api.GET("/posts/{id}", { params })).data?.ride?.thumbnailRoute).toEqual([]);
  expect((await viewer.api.GET("/posts/{id}/route", { params })).response.status).toBe(404);
});

import { readData } from "@/api/client";
import { calculateDistanceM } from "@/features/recording/rules/geometry";
import { decodeRoute } from "@/utils/route";

import { expect, test } from "./support/fixtures";
import { createRider, createServerClient } from "./support/riders";
import { fetchSharedPostId, shareRide, uploadRideWithPhotos } from "./support/sharing";

const TITLE = "Pass and back";

test("a shared route shows without its ends until its author removes it", async ({
  phone,
  secondPhone,
  rider,
}) => {
  const { rideId } = await uploadRideWithPhotos(rider, { title: TITLE });
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await phone.pressButton("Share to community");
  await phone.page.getByRole("switch", { name: "Show route" }).click();
  await expect(phone.page.getByTestId("share-preview-map")).toBeVisible();
  await phone.pressButton("Share");
  await expect(phone.getText("Shared with route")).toBeVisible();
  const postId = await fetchSharedPostId(rider, rideId);

  const { items: points } = await readData(
    rider.api.GET("/rides/{id}/points", { params: { path: { id: rideId } } }),
  );
  const { route } = await readData(
    createServerClient().GET("/posts/{id}/route", { params: { path: { id: postId } } }),
  );
  const distancesM = decodeRoute(route)
    .flat()
    .flatMap(({ latitude: lat, longitude: lng }) =>
      [points[0]!, points.at(-1)!].map((end) => calculateDistanceM(end, { lat, lng })),
    );
  expect(Math.min(...distancesM)).toBeGreaterThan(200);

  await secondPhone.launch(await createRider("Minjun"));
  await secondPhone.openTab("Community");
  await secondPhone.page.getByTestId(`post-${postId}`).getByTestId("post-route").click();
  await expect(secondPhone.page.getByTestId("post-route-map")).toBeVisible();

  await phone.pressButton("View shared post");
  await phone.pressButton("Post options");
  await phone.getText("Remove route from post").click();
  await phone.pressButton("Remove route");
  await expect(phone.page.getByTestId("post-route-map")).toHaveCount(0);
  await phone.pressButton("Back");
  await expect(phone.getText("Shared")).toBeVisible();
});

test("a send whose response was lost creates one post when retried", async ({ phone, rider }) => {
  await uploadRideWithPhotos(rider, { title: TITLE });
  await phone.launch(rider);
  await phone.pressButton(new RegExp(TITLE));
  await phone.pressButton("Share to community");
  await phone.getInput("Story").fill("Fog at the top.");
  await phone.page.route(
    `${process.env.E2E_API_URL}/posts`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.pressButton("Share");
  await expect(phone.getText("Shared")).toBeAttached();
  await phone.pressButton("Share");
  await expect(phone.getText("Shared to the community")).toBeVisible();

  const query = { authorId: rider.credentials.accountId };
  const { items } = await readData(rider.api.GET("/posts", { params: { query } }));
  expect(items).toMatchObject([{ body: "Fog at the top." }]);
});

test("deleting a ride removes its route from the feed", async ({ phone, rider }) => {
  const ride = await uploadRideWithPhotos(rider, { title: TITLE });
  const postId = await shareRide(rider, ride, { title: "To the pass", body: "", showRoute: true });
  const card = phone.page.getByTestId(`post-${postId}`);
  await phone.launch(rider);
  await phone.openTab("Community");
  await expect(card.getByTestId("post-route")).toBeVisible();

  await phone.openTab("Home");
  await phone.pressButton(new RegExp(TITLE));
  await phone.pressButton("More");
  await phone.getText("Delete ride").click();
  await expect(phone.getText(/Your post stays/)).toBeVisible();
  await phone.pressButton("Delete");
  await phone.openTab("Community");

  await expect(card).toBeVisible();
  await expect(card.getByTestId("post-route")).toHaveCount(0);
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readValue, writeValue } from "@/storage/keyValues";
import { TEST_USER } from "@/testing/accounts";
import { createTestServices } from "@/testing/createTestServices";
import { createApiError } from "@/testing/FakeApi";
import { buildListing, installFakeListings, OWN_LISTING_FIELDS } from "@/testing/fakeListings";
import { buildVehicle } from "@/testing/fakeVehicles";
import { fillInput, pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import { ListingLoader } from "../ListingLoader";
import { CreateListingScreen } from "./CreateListingScreen";
import { EditListingScreen } from "./EditListingScreen";
import { convertListingToValues } from "./listingSchema";

const DRAFT_KEY = "listingDraft.new";
const DRAFT = { id: "draft-id", values: convertListingToValues(buildListing(), "en") };

async function renderValidDraft() {
  const api = createFakeApi();
  const listings = installFakeListings(api);
  const services = await createTestServices(api);
  await writeValue(services.database, TEST_USER.id, DRAFT_KEY, DRAFT);
  await renderScreen(<CreateListingScreen accountId={TEST_USER.id} />, { api, services });
  await screen.findByText("Draft saved");
  return { api, listings, readDraft: () => readValue(services.database, TEST_USER.id, DRAFT_KEY) };
}

it("prefills the form from a vehicle", async () => {
  await renderScreen(<CreateListingScreen accountId={TEST_USER.id} vehicle={buildVehicle()} />);

  expect(await screen.findByLabelText("Model")).toHaveDisplayValue("MT-07");
  expect(screen.getByLabelText("Mileage")).toHaveDisplayValue("12,480");
});

it("stores each change in the draft", async () => {
  const { readDraft } = await renderValidDraft();

  fillInput("Model", "XSR700");

  await waitFor(async () =>
    expect(await readDraft()).toMatchObject({ id: DRAFT.id, values: { modelText: "XSR700" } }),
  );
});

it("publishes under the draft's id and then deletes the draft", async () => {
  const { listings, readDraft } = await renderValidDraft();

  pressButton("Publish listing");

  await waitFor(async () => expect(await readDraft()).toBeNull());
  expect([...listings.keys()]).toEqual([DRAFT.id]);
});

it("keeps the draft after a refusal", async () => {
  const { api, readDraft } = await renderValidDraft();
  api.handle("post", "/listings", () => Promise.reject(createApiError(409, "too_many_listings")));

  pressButton("Publish listing");

  expect(await screen.findByText(/reached the limit of listings/)).toBeOnTheScreen();
  expect(await readDraft()).toEqual(DRAFT);
});

it("offers to read a small price as 만원", async () => {
  await renderValidDraft();
  fillInput("Asking price", "850");
  expect(screen.getByText("850 won")).toBeOnTheScreen();

  fireEvent.press(await screen.findByText("Change to ₩8,500,000", {}, { timeout: 3000 }));

  expect(await screen.findByText("8.5 million won")).toBeOnTheScreen();
});

it("withdraws the history's error when the seller declares no accident", async () => {
  await renderValidDraft();
  pressButton("Accident or repair");
  pressButton("Publish listing");
  await screen.findByText("Check the marked fields.");

  pressButton("No accidents");

  await waitFor(() => expect(screen.queryByText("Check the marked fields.")).toBeNull());
});

it("keeps the vehicle link through an edit", async () => {
  const listing = buildListing({ ...OWN_LISTING_FIELDS, vehicleId: "vehicle-id" });
  const api = createFakeApi();
  const listings = installFakeListings(api, [listing]);
  await renderScreen(<EditListingScreen listing={listing} />, { api });
  fillInput("Asking price", "700만");

  pressButton("Save");

  await waitFor(() =>
    expect(listings.get(listing.id)).toMatchObject({
      priceKrw: 7_000_000,
      vehicleId: "vehicle-id",
    }),
  );
});

it("replaces a cached listing with the server's in an untouched form", async () => {
  const listing = buildListing(OWN_LISTING_FIELDS);
  const api = createFakeApi();
  const listings = installFakeListings(api, [listing]);
  const { runtime } = await renderScreen(
    <ListingLoader listingId={listing.id}>
      {(loaded) => <EditListingScreen listing={loaded} />}
    </ListingLoader>,
    { api },
  );
  await screen.findByDisplayValue("7,400,000");

  listings.set(listing.id, { ...listing, priceKrw: 6_900_000 });
  await act(() => runtime.queryClient.refetchQueries());

  expect(await screen.findByDisplayValue("6,900,000")).toBeOnTheScreen();
});

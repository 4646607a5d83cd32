import { screen } from "@testing-library/react-native";

import { buildListing, OWN_LISTING_FIELDS } from "@/testing/fakeListings";
import { renderScreen } from "@/testing/render";

import { ListingDetailScreen } from "./ListingDetailScreen";

it("shows a repair as the seller's declaration", async () => {
  const listing = buildListing({ accidentDeclaration: "repaired", accidentHistory: "New fork" });

  await renderScreen(<ListingDetailScreen listing={listing} />);

  expect(screen.getByText("New fork")).toBeOnTheScreen();
  expect(screen.getByText(/This is the seller’s declaration/)).toBeOnTheScreen();
});

it("gives another rider the report menu instead of Edit", async () => {
  await renderScreen(<ListingDetailScreen listing={buildListing()} />);

  expect(screen.getByRole("button", { name: "Listing options" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

it("lets the seller delete a hidden listing but not edit it", async () => {
  const listing = buildListing({ ...OWN_LISTING_FIELDS, moderationState: "hidden" });

  await renderScreen(<ListingDetailScreen listing={listing} />);

  expect(screen.getByRole("button", { name: "Edit" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Delete" })).toBeEnabled();
});

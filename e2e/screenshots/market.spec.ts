import type { Page } from "@playwright/test";

import { readData } from "@/api/client";

import { holdRequests } from "../support/holdRequests";
import { createListing } from "../support/listings";
import type { Phone } from "../support/Phone";
import { setNextPhotos } from "../support/photos";
import { createRider, signInRider } from "../support/riders";
import { expect, test } from "../support/screenshots";

const LISTINGS_URL = /\/listings\?/;
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };
const REPORTS_TO_HIDE = 5;

function scrollToText(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: "start" }));
}

function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

test("browsing", async ({ phone, t, saveScreenshot }) => {
  await phone.launch(await signInRider("minjun@example.com", "hairpin-demo"));
  await phone.openTab(t("market.title"));
  await expect(phone.getButton(/CB300R/)).toBeVisible();
  await saveScreenshot("market");

  await phone.pressButton(/MT-07.*18,200/);
  await expect(phone.getText(t("market.detail.noPayment"))).toBeVisible();
  await saveScreenshot("market-detail");
  await scrollToText(phone, t("market.fields.accident"));
  await saveScreenshot("market-detail-history");
  await scrollToText(phone, t("market.detail.openModel"));
  await saveScreenshot("market-detail-catalog");
  await phone.pressButton(t("market.detail.menu"));
  await saveScreenshot("market-detail-menu");
  await phone.pressButton(t("moderation.report.action"));
  await saveScreenshot("market-report");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.back"));

  await phone.pressButton(t("market.filters.brand"));
  await saveScreenshot("market-brand-filter");
  await phone.pressButton(/^(Yamaha|야마하)$/);
  await expect(phone.getButton(t("market.filters.allBrands"))).toBeHidden();
  await phone.pressButton(t("market.filters.price"));
  await saveScreenshot("market-price-presets");
  await phone.getInput(t("catalog.filters.bounds.priceKrw.max")).fill("800만");
  await saveScreenshot("market-price-filter");
  await phone.pressButton(t("market.filters.apply"));
  await expect(phone.getButton(t("market.filters.apply"))).toBeHidden();
  await saveScreenshot("market-filtered");
  await phone.pressButton(t("market.search.open"));
  await phone.page.getByPlaceholder(t("market.search.placeholder")).fill("hayabusa");
  await expect(phone.getText(t("market.empty.noMatchTitle"))).toBeVisible();
  await saveScreenshot("market-no-match");

  await phone.pressButton(t("market.empty.showAll"));
  await expect(phone.getButton(/CB300R/)).toBeVisible();
  await phone.setOffline(true);
  await saveScreenshot("market-offline");
  await phone.pressButton(/CB300R/);
  await saveScreenshot("market-detail-offline");
});

test("loading, failure and an empty market", async ({ phone, t, saveScreenshot }) => {
  const failRequests = await holdRequests(phone.page, LISTINGS_URL);
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await phone.openTab(t("market.title"));
  await saveScreenshot("market-loading");

  failRequests();
  await expect(phone.getText(t("market.loadFailed"))).toBeVisible();
  await saveScreenshot("market-failed");

  await phone.page.route(LISTINGS_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null }, headers: CORS_HEADERS }),
  );
  await phone.pressButton(t("common.retry"));
  await saveScreenshot("market-empty");
});

test("a guest's filters, and a listing that fails", async ({ phone, t, saveScreenshot }) => {
  const failRequests = await holdRequests(phone.page, /\/listings\/[\da-f-]{36}$/);
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await phone.openTab(t("market.title"));
  await phone.page.getByRole("button", { name: /km/ }).first().click();
  await saveScreenshot("market-detail-loading");
  failRequests();
  await expect(phone.getText(t("market.detail.loadFailed"))).toBeVisible();
  await saveScreenshot("market-detail-failed");
  await phone.pressButton(t("common.back"));

  await phone.pressButton(t("common.region"));
  await saveScreenshot("market-region-filter");
  await selectOption(phone.page, t("common.regions.seoul"));
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await phone.pressRow(t("market.filters.sort"));
  await saveScreenshot("market-sort");
  await phone.page.route(LISTINGS_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: "next" }, headers: CORS_HEADERS }),
  );
  await selectOption(phone.page, t("market.sorts.price_asc"));
  await expect(phone.getText(t("market.empty.partialTitle"))).toBeVisible();
  await saveScreenshot("market-search-more");
});

test("the form", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await phone.openTab(t("market.title"));
  await phone.pressButton(t("market.mine.title"));
  await saveScreenshot("market-mine-empty");
  await phone.pressButton(t("market.sell"));
  await saveScreenshot("market-form");
  await phone.getInput(t("market.fields.price")).fill("0");
  await phone.pressButton(t("market.form.declarations.repaired"));
  await phone.pressButton(t("market.form.publish"));
  await scrollToText(phone, t("market.fields.photos"));
  await saveScreenshot("market-form-errors");
  await scrollToText(phone, t("market.form.sections.offer"));
  await saveScreenshot("market-form-errors-price");

  await setNextPhotos(phone, ["naked-blue-sunset", "naked-blue-dusk"]);
  await phone.pressButton(t("photos.add"));
  await phone.pressButton(t("photos.sources.gallery"));
  await expect(phone.getText("2 / 10")).toBeVisible();
  await phone.pressButton(t("market.form.findModel"));
  await phone.page.getByPlaceholder(t("catalog.search.placeholder")).fill("trident");
  await phone.pressButton(/Trident 660/);
  await phone.getInput(t("market.fields.year")).fill("2023");
  await phone.getInput(t("market.fields.mileage")).fill("3400");
  await phone.getInput(t("market.fields.price")).fill("980");
  await phone.pressButton(new RegExp(`^${t("common.region")}`));
  await selectOption(phone.page, t("common.regions.seoul"));
  await phone.pressButton(t("market.form.declarations.none"));
  await expect(phone.getText(t("market.form.checkFields"))).toBeHidden();
  await scrollToText(phone, t("market.fields.photos"));
  await saveScreenshot("market-form-filled");
  await scrollToText(phone, t("market.form.sections.offer"));
  await saveScreenshot("market-form-low-price");
  await phone.pressButton(t("market.form.discardDraft"));
  await saveScreenshot("market-form-discard");
});

test("own listings", async ({ phone, rider, t, saveScreenshot }) => {
  const deleted = await createListing(rider, { modelText: "ZX-4RR" });
  const hidden = await createListing(rider);
  for (let count = 0; count < REPORTS_TO_HIDE; count += 1) {
    const body = { contentType: "listing", contentId: hidden.id, reason: "fraud" } as const;
    await readData((await createRider()).api.POST("/reports", { body }));
  }
  const longListing = await createListing(rider, {
    brand: "Harley-Davidson",
    modelText: "CVO Road Glide Limited Anniversary Edition",
    mileageKm: 999_999,
    priceKrw: 999_990_000,
    region: "gyeongnam",
    accidentDeclaration: "repaired",
    accidentHistory: "앞 펜더 교체",
  });
  await phone.launch(rider);
  await phone.openTab(t("market.title"));
  await phone.pressButton(t("market.mine.title"));
  await expect(phone.getButton(/Ninja 400/)).toBeVisible();
  await saveScreenshot("market-mine");

  await phone.pressButton(/Ninja 400/);
  await saveScreenshot("market-detail-hidden");
  await phone.pressButton(t("common.back"));
  await readData(rider.api.DELETE("/listings/{id}", { params: { path: { id: deleted.id } } }));
  await phone.pressButton(/ZX-4RR/);
  await expect(phone.getText(t("market.detail.notFoundTitle"))).toBeVisible();
  await saveScreenshot("market-detail-not-found");
  await phone.pressButton(t("common.back"));

  await phone.pressButton(new RegExp(longListing.modelText));
  await saveScreenshot("market-detail-own");
  await phone.pressButton(t("common.edit"));
  await saveScreenshot("market-edit");
  await phone.pressButton(t("common.close"));
  await phone.pressButton(t("common.delete"));
  await saveScreenshot("market-delete");
  await phone.pressButton(t("common.delete"));
  await expect(phone.getText(t("market.deletion.done"))).toBeVisible();
});

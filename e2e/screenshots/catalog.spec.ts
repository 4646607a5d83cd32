import { getModelRows, searchModel } from "../support/catalog";
import { holdRequests } from "../support/holdRequests";
import { expect, test } from "../support/screenshots";

const SEARCH_URL = /\/models\?/;
const DETAIL_URL = /\/models\/[\da-f-]{36}$/;

test("catalogue search and filters", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await phone.pressButton(t("catalog.search.open"));
  await expect(getModelRows(phone).first()).toBeVisible();
  await saveScreenshot("catalog-search");

  await phone.pressButton(t("catalog.filters.names.all"));
  await phone.pressButton(/^(Kawasaki|가와사키)$/);
  await expect(phone.getButton(t("common.reset"))).toBeInViewport();
  await saveScreenshot("catalog-filters");
  await phone.getInput(t("catalog.filters.bounds.priceKrw.max")).fill("1500만");
  await phone.getInput(t("catalog.filters.bounds.displacementCc.min")).fill("500");
  await phone.getInput(t("catalog.filters.bounds.displacementCc.max")).fill("100");
  await phone.getInput(t("catalog.filters.bounds.year.min")).fill("1950");
  await phone.pressButton(t("catalog.filters.apply"));
  await saveScreenshot("catalog-filters-errors");

  await phone.getInput(t("catalog.filters.bounds.displacementCc.max")).fill("1000");
  await phone.getInput(t("catalog.filters.bounds.year.min")).clear();
  await phone.pressButton(/^(Show \d+ models|모델 \d+개 보기)$/);
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await saveScreenshot("catalog-search-filtered");

  await phone.pressButton(`${t("catalog.search.sort")}: ${t("catalog.sorts.brand")}`);
  await saveScreenshot("catalog-sort");
  await phone.page.getByRole("radio", { name: t("catalog.sorts.price_asc") }).click();

  await phone.page.getByRole("searchbox").fill("ducati");
  await expect(phone.getText(t("catalog.search.empty.filters.title"))).toBeVisible();
  await saveScreenshot("catalog-search-empty");

  await phone.pressButton(t("catalog.filters.clear"));
  await phone.page.getByRole("searchbox").fill("zzzz");
  await expect(phone.getText(t("catalog.search.empty.text.title"))).toBeVisible();
  await saveScreenshot("catalog-search-no-match");

  await phone.pressButton(t("catalog.search.showAll"));
  await phone.pressButton(t("catalog.filters.names.brands"));
  await saveScreenshot("catalog-filter-brand");
});

test("catalogue loading, failed and offline", async ({ page, phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  const failRequests = await holdRequests(page, SEARCH_URL);
  await phone.pressButton(t("catalog.search.open"));
  await saveScreenshot("catalog-search-loading");

  failRequests();
  await expect(phone.getText(t("catalog.search.loadFailed"))).toBeVisible();
  await saveScreenshot("catalog-search-failed");

  await phone.setOffline(true);
  await page.getByRole("searchbox").fill("pcx");
  await expect(phone.getText(t("common.offlineTitle"))).toBeVisible();
  await saveScreenshot("catalog-search-offline");
});

test("model detail", async ({ page, phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  await phone.pressButton(t("catalog.search.open"));
  await searchModel(phone, "야마하 mt 07", "MT-07");
  await phone.getText("MT-07").click();
  await saveScreenshot("catalog-detail");

  await phone.pressButton(t("common.back"));
  await searchModel(phone, "Scrambler 1100 Sport Pro");
  await phone.getText("Scrambler 1100 Sport Pro").click();
  await phone.pressButton(t("catalog.compare.add"));
  await phone.getText(t("catalog.detail.retailerUrl")).scrollIntoViewIfNeeded();
  await saveScreenshot("catalog-detail-links");

  await phone.pressButton(t("common.back"));
  await searchModel(phone, "PCX 125");
  await page.route(DETAIL_URL, (route) =>
    route.fulfill({ status: 404, json: { code: "not_found", message: "", fields: {} } }),
  );
  await phone.getText("PCX 125").click();
  await expect(phone.getText(t("catalog.detail.notFoundTitle"))).toBeVisible();
  await saveScreenshot("catalog-detail-not-found");
});

test("model detail keeps the list's copy while loading and after a failure", async ({
  page,
  phone,
  t,
  saveScreenshot,
}) => {
  const failRequests = await holdRequests(page, DETAIL_URL);
  await phone.launch();
  await phone.pressButton(t("auth.continueAsGuest"));
  await phone.pressButton(t("catalog.search.open"));
  await searchModel(phone, "CB650R");
  await phone.getText("CB650R").click();
  await expect(phone.getButton(t("catalog.compare.add"))).toBeVisible();
  await saveScreenshot("catalog-detail-loading");

  const failedRetry = page.waitForRequest(DETAIL_URL).then((request) => request.response());
  failRequests();
  await failedRetry;
  await saveScreenshot("catalog-detail-failed");
  await expect(phone.getButton(t("catalog.compare.add"))).toBeVisible();
});

test("compare", async ({ phone, rider, t, saveScreenshot }) => {
  await phone.launch(rider);
  async function pickModel(name: string): Promise<void> {
    await phone.pressButton(t("catalog.compare.pick"));
    await searchModel(phone, name);
    await phone.getText(name).click();
  }

  // Larger text is applied once per element, so each state needs a newly mounted screen.
  async function reopenCompare(modelCount: number): Promise<void> {
    await expect(
      phone.getText(t("catalog.compare.subtitle", { modelCount, max: 4 })),
    ).toBeVisible();
    await phone.pressButton(t("common.back"));
    await phone.pressButton(t("catalog.compare.open", { modelCount, max: 4 }));
  }

  await phone.pressButton(t("catalog.search.open"));
  await searchModel(phone, "650", "CB650R");
  await phone.pressButton(t("catalog.compare.addModel", { name: "CB650R" }));
  await saveScreenshot("catalog-search-selected");
  await phone.pressButton(t("catalog.compare.open", { modelCount: 1, max: 4 }));
  await saveScreenshot("compare-one");

  await pickModel("MT-07");
  await pickModel("Forza (NSS300)");
  await reopenCompare(3);
  await saveScreenshot("compare-three");

  await pickModel("Scrambler 1100 Sport Pro");
  await reopenCompare(4);
  await saveScreenshot("compare-four");
  await phone.getButton(t("catalog.compare.clear")).scrollIntoViewIfNeeded();
  await phone.pressButton(t("catalog.compare.pick"));
  await saveScreenshot("compare-full");

  await expect(phone.getText(t("catalog.compare.full", { max: 4 }))).not.toBeInViewport();
  await phone.pressButton(t("catalog.compare.clear"));
  await expect(phone.getText(t("catalog.compare.clearTitle"))).toBeVisible();
  await saveScreenshot("compare-clear");
  await phone.pressButton(t("catalog.compare.clear"));
  await saveScreenshot("compare-empty");

  await phone.pressButton(t("catalog.picker.title"));
  await expect(getModelRows(phone).last()).toBeVisible();
  await saveScreenshot("catalog-picker");
});

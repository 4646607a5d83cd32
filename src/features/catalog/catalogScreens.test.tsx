import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";
import type { ReactElement } from "react";

import { createModel, handleCatalog } from "@/testing/catalog";
import { fillInput } from "@/testing/interactions";
import { createFakeApi, renderScreen, type RenderOptions } from "@/testing/render";

import { CompareScreen } from "./compare/CompareScreen";
import { ModelDetailScreen } from "./ModelDetailScreen";
import { ModelSearchScreen } from "./ModelSearchScreen";

const MT_07 = createModel();
const MT_09 = createModel({ name: "MT-09", powerHp: null, refPriceKrw: null });
const MODELS = [MT_07, MT_09, ...["R3", "R7", "R1"].map((name) => createModel({ name }))];

async function renderCatalog(element: ReactElement, options: RenderOptions = {}) {
  const api = options.api ?? createFakeApi();
  handleCatalog(api, MODELS);
  return renderScreen(element, { ...options, api });
}

async function findAndPressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

describe("Catalogue Search", () => {
  it("searches as a guest types", async () => {
    await renderCatalog(<ModelSearchScreen />, { isGuest: true });
    await screen.findByText("5 models");

    fillInput("Name or brand", "MT");

    expect(await screen.findByText("2 models")).toBeOnTheScreen();
  });

  it("turns the licence shortcut into a removable filter", async () => {
    const { api } = await renderCatalog(<ModelSearchScreen />);

    await findAndPressButton("Up to 125 cc");

    expect(await screen.findByRole("button", { name: "Remove Up to 125 cc" })).toBeOnTheScreen();
    await waitFor(() =>
      expect(api.listRequests("get", "/models").at(-1)?.query.get("maxDisplacementCc")).toBe("125"),
    );
  });

  it("clears the maximum's error when the minimum is corrected", async () => {
    await renderCatalog(<ModelSearchScreen />);
    await findAndPressButton("Displacement");
    fillInput("Min. cc", "5000");
    fillInput("Max. cc", "1000");
    await findAndPressButton(/^Show/);
    await screen.findByText("This can’t be below the minimum.");

    fillInput("Min. cc", "500");

    await waitForElementToBeRemoved(() => screen.queryByText("This can’t be below the minimum."));
  });

  it("does not show earlier results for a search made offline", async () => {
    const { services } = await renderCatalog(<ModelSearchScreen />);
    await screen.findByText("5 models");

    act(() => services.network.setConnected(false));
    fillInput("Name or brand", "R1");

    expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
    expect(screen.queryByText("MT-07")).toBeNull();
  });

  it("refuses a fifth compared model with a message", async () => {
    const { runtime } = await renderCatalog(<ModelSearchScreen />);
    act(() => MODELS.slice(1).forEach(runtime.compareStore.getState().addModel));

    await findAndPressButton("Add MT-07 to Compare");

    expect(await screen.findByText(/^You can compare up to 4 models/)).toBeOnTheScreen();
    expect(runtime.compareStore.getState().models).toEqual(MODELS.slice(1));
  });
});

describe("Model Detail", () => {
  it("shows missing values as missing", async () => {
    await renderCatalog(<ModelDetailScreen modelId={MT_09.id} />);

    expect(await screen.findByLabelText("Power Not listed")).toBeOnTheScreen();
    expect(screen.getByText("No price listed")).toBeOnTheScreen();
  });

  it("opens the official site in the browser", async () => {
    const { services } = await renderCatalog(<ModelDetailScreen modelId={MT_07.id} />);

    fireEvent.press(await screen.findByRole("link", { name: /Official site/ }));

    expect(services.openUrl).toHaveBeenCalledWith(MT_07.officialUrl);
  });

  it("offers no link for a URL that is not http or https", async () => {
    const api = createFakeApi();
    handleCatalog(api, [createModel({ officialUrl: "intent://example.com" })]);

    await renderScreen(<ModelDetailScreen modelId={MT_07.id} />, { api });

    await screen.findByText("Official site");
    expect(screen.queryByRole("link")).toBeNull();
  });
});

describe("Compare", () => {
  it("shows its models offline after a relaunch", async () => {
    const { api, runtime, services } = await renderCatalog(<CompareScreen />);
    await act(async () => [MT_07, MT_09].forEach(runtime.compareStore.getState().addModel));
    screen.unmount();
    runtime.stop();
    services.network.setConnected(false);

    await renderCatalog(<CompareScreen />, { api, services });

    expect(await screen.findByLabelText("MT-07, Power, 73.4 hp")).toBeOnTheScreen();
    expect(screen.getByLabelText("MT-09, Power, Not listed")).toBeOnTheScreen();
  });

  it("replaces a stored price with the catalogue's current one", async () => {
    const { runtime } = await renderCatalog(<CompareScreen />);
    const storedModels = [{ ...MT_07, refPriceKrw: 9_000_000 }, MT_09];

    act(() => storedModels.forEach(runtime.compareStore.getState().addModel));

    expect(
      await screen.findByLabelText("MT-07, Reference price, 10.5 million won"),
    ).toBeOnTheScreen();
  });

  it("empties at sign-out", async () => {
    const { runtime } = await renderCatalog(<CompareScreen />);
    act(() => void runtime.compareStore.getState().addModel(MT_07));

    await act(() => runtime.connection.session.signOut());

    expect(await screen.findByText("Nothing to compare yet")).toBeOnTheScreen();
  });
});

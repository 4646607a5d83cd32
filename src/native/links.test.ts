import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import { subscribeToLinks } from "./links";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const RIDE_URL = "hairpin://ride";
let latestUrl: string | null;

beforeEach(() => {
  latestUrl = null;
  jest.mocked(getLinkingURL).mockImplementation(() => latestUrl);
  jest.mocked(clearInitialURL).mockImplementation(() => (latestUrl = null));
});

it("delivers the launch link to the first subscriber only", () => {
  const listener = jest.fn();
  latestUrl = RIDE_URL;

  subscribeToLinks(listener)();
  subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[RIDE_URL]]);
});

it("does not deliver a later link again to the next subscriber", () => {
  const listener = jest.fn();
  subscribeToLinks(listener);

  latestUrl = RIDE_URL;
  jest.mocked(addEventListener).mock.lastCall![1]({ url: RIDE_URL });
  subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[RIDE_URL]]);
});

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// An icon whose font is not loaded yet updates its state outside act().
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

beforeEach(async () => {
  await jest.requireActual("@/locales/i18n").i18n.changeLanguage("en");
});

// The library's own cleanup first yields to the event loop, where the timers of a list or a query
// would update the still mounted screen outside act().
afterEach(() => jest.requireActual("@testing-library/react-native/pure").cleanupAsync());

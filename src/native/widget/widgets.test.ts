import { runInNewContext } from "node:vm";

import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { createWidget } from "expo-widgets";
import { AppRegistry, NativeModules, Platform } from "react-native";

import { createMemoryDatabase } from "@/testing/createMemoryDatabase";
import { migrateDatabase } from "@/storage/migrateDatabase";

import { startIosWidget } from "./iosWidget";
import { startWidget } from "./startWidget";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

const CONTENT = {
  caption: "Hairpin",
  title: "Yamaha MT-07",
  buttonLabel: "Ride",
  url: "hairpin://ride?vehicleId=a",
};

afterEach(() => jest.restoreAllMocks());

it("runs without a widget when the native module is absent", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

  await startWidget(await createMemoryDatabase())(CONTENT);

  expect(registerTask).not.toHaveBeenCalled();
});

describe("the Android widget", () => {
  const widgetInfo = { widgetName: "RideWidget", widgetId: 1, width: 160, height: 160 };
  const nativeModule = { getWidgetInfo: async () => [widgetInfo], drawWidgetById: jest.fn() };
  const getDrawnTree = () => JSON.stringify(nativeModule.drawWidgetById.mock.lastCall[0].light);

  async function launchProcess(database: Parameters<typeof startWidget>[0]) {
    jest.replaceProperty(Platform, "OS", "android");
    NativeModules.AndroidWidget = nativeModule;
    const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
    const updateWidget = startWidget(database);
    const runTask = registerTask.mock.lastCall![1]();
    return {
      updateWidget,
      addWidget: () => runTask({ ...widgetInfo, widgetAction: "WIDGET_ADDED" }),
    };
  }

  afterAll(() => delete NativeModules.AndroidWidget);

  it("asks to sign in when the app has never run", async () => {
    await (await launchProcess(await createMemoryDatabase())).addWidget();

    expect(getDrawnTree()).toContain('"text":"Sign in to ride"');
  });

  it("draws the stored content, with its link, in a later process", async () => {
    const database = await createMemoryDatabase();
    await migrateDatabase(database);
    await (await launchProcess(database)).updateWidget(CONTENT);
    nativeModule.drawWidgetById.mockClear();

    await (await launchProcess(database)).addWidget();

    expect(getDrawnTree()).toContain('"text":"Yamaha MT-07"');
    expect(getDrawnTree()).toContain(`"OPEN_URI","clickActionData":{"uri":"${CONTENT.url}"}`);
  });
});

describe("the iOS widget", () => {
  /** Evaluates the layout as the extension does: with @expo/ui and JSX as its only globals. */
  function evaluateLayout(content: object) {
    startIosWidget();
    const createNode = (_type: unknown, props: object) => props;
    const jsxRuntime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode };
    const source = jest.mocked(createWidget).mock.lastCall![1];
    const render = runInNewContext(`(${source})`, { ...swiftUi, ...modifiers, ...jsxRuntime });
    return JSON.stringify(render(content, { widgetRenderingMode: "fullColor" }));
  }

  it("draws the content, with its link", () => {
    const tree = evaluateLayout(CONTENT);

    expect(tree).toContain('"children":"Yamaha MT-07"');
    expect(tree).toContain(`{"$type":"widgetURL","url":"${CONTENT.url}"}`);
  });

  it("draws a placeholder without content", () => {
    expect(evaluateLayout({})).toContain('"children":"Hairpin"');
  });
});

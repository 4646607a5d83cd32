import { AppState } from "react-native";

import * as compareStore from "@/features/catalog/compare/compareStore";
import { createTestServices } from "@/testing/createTestServices";
import { createFakeApi } from "@/testing/render";

import { createRuntime } from "./createRuntime";

it("stops what it has started when a later step fails", async () => {
  const services = await createTestServices(createFakeApi());
  const unsubscribeFromNetwork = jest.fn();
  const removeAppStateListener = jest.fn();
  jest.spyOn(services.network, "subscribe").mockReturnValue(unsubscribeFromNetwork);
  const addAppStateListener = jest
    .spyOn(AppState, "addEventListener")
    .mockReturnValue({ remove: removeAppStateListener });
  jest.spyOn(compareStore, "openCompareStore").mockRejectedValue(new Error("SQLITE_IOERR"));

  await expect(createRuntime(services)).rejects.toThrow("SQLITE_IOERR");

  expect(unsubscribeFromNetwork).toHaveBeenCalled();
  expect(removeAppStateListener).toHaveBeenCalledTimes(addAppStateListener.mock.calls.length);
});

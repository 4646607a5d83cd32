import { NavigationContainer, type NavigationAction } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { configure, render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { UiProvider } from "@/components/UiProvider";
import { createRuntime, type Runtime } from "@/createRuntime";
import { RuntimeProvider } from "@/RuntimeProvider";

import { createCredentials, TEST_USER } from "./accounts";
import { createTestServices, type TestServices } from "./createTestServices";
import { FakeApi } from "./FakeApi";

const Stack = createNativeStackNavigator();
const runningRuntimes: Runtime[] = [];

// The default of 1 s is too short for a screen with chained queries on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

afterEach(() => runningRuntimes.splice(0).forEach((runtime) => runtime.stop()));

export interface RenderOptions {
  api?: FakeApi;
  /** Pass the services of an earlier render to simulate a relaunch. */
  services?: TestServices;
  isGuest?: boolean;
}

export interface TestApp {
  api: FakeApi;
  services: TestServices;
  runtime: Runtime;
}

/** A fake server with the endpoints that every screen needs. */
export function createFakeApi(): FakeApi {
  const api = new FakeApi();
  api.handle("get", "/me", () => TEST_USER);
  api.handle("post", "/auth/logout", () => undefined);
  return api;
}

/** Starts the real runtime on a fake phone, signed in as TEST_USER unless `isGuest`. */
export async function startTestApp(options: RenderOptions = {}): Promise<TestApp> {
  const api = options.api ?? createFakeApi();
  const services = options.services ?? (await createTestServices(api));
  const runtime = await createRuntime(services);
  runningRuntimes.push(runtime);

  const { session } = runtime.connection;
  if (!options.isGuest && !session.getAccountId()) await session.signIn(createCredentials());
  // The queue loads the account's items after sign-in, which would update a screen outside act().
  await runtime.uploadQueue.runTransaction(async () => undefined);
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    // A finite gcTime starts timers that outlive the test.
    queries: { ...queries, retryDelay: 0, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return { api, services, runtime };
}

/** Renders one screen. `onNavigate` receives each action that would leave it. */
export async function renderScreen(
  element: ReactElement,
  options?: RenderOptions,
): Promise<TestApp & { onNavigate: jest.Mock<void, [NavigationAction]> }> {
  const app = await startTestApp(options);
  const onNavigate = jest.fn();
  render(
    <RuntimeProvider runtime={app.runtime}>
      <NavigationContainer onUnhandledAction={onNavigate}>
        <UiProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </UiProvider>
      </NavigationContainer>
    </RuntimeProvider>,
  );
  return { ...app, onNavigate };
}

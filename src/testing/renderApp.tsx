import { render } from "@testing-library/react-native";

import { AppNavigator } from "@/navigation/AppNavigator";
import { RuntimeProvider } from "@/RuntimeProvider";

import { startTestApp, type RenderOptions, type TestApp } from "./render";

/** Renders the whole app with its real navigator. It loads every feature, so prefer renderScreen. */
export async function renderApp(options?: RenderOptions): Promise<TestApp> {
  const app = await startTestApp(options);
  render(
    <RuntimeProvider runtime={app.runtime}>
      <AppNavigator />
    </RuntimeProvider>,
  );
  return app;
}

import "@/locales/i18n";

import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { AppNavigator } from "@/navigation/AppNavigator";
import type { Services } from "@/services/Services";

import { createRuntime, type Runtime } from "./createRuntime";
import { RuntimeProvider } from "./RuntimeProvider";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ErrorBoundary onError={services.reportError}>
      <StatusBar style="light" />
      <RuntimeLoader services={services} />
    </ErrorBoundary>
  );
}

/** A failed start reaches the error boundary, whose retry mounts this again. */
function RuntimeLoader({ services }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime>();
  const [startError, setStartError] = useState<Error>();

  useEffect(() => {
    const pendingRuntime = createRuntime(services);
    pendingRuntime.then(setRuntime, setStartError);
    return () => {
      pendingRuntime.then(
        (startedRuntime) => startedRuntime.stop(),
        () => undefined,
      );
    };
  }, [services]);

  if (startError) throw startError;
  if (!runtime) return null;
  return (
    <RuntimeProvider runtime={runtime}>
      <AppNavigator />
    </RuntimeProvider>
  );
}

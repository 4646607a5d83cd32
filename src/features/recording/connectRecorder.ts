import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";

import { selectAccountId, type Session } from "@/api/session";
import { i18n } from "@/locales/i18n";
import type { Services } from "@/services/Services";

import { createRecorder } from "./createRecorder";
import type { Recorder, RideEventHooks } from "./Recorder";

const TIMER_INTERVAL_MS = 1000;

const recorders = new WeakMap<Services, Recorder>();

/** The process's one recorder. It outlives the UI, which Android destroys during a ride. */
export function getRecorder(services: Services): Recorder {
  const recorder =
    recorders.get(services) ??
    createRecorder({
      ...services,
      createRideId: randomUUID,
      getNotification: (vehicle) => ({
        title: i18n.t("recording.notification.title"),
        body: i18n.t("recording.notification.body", { vehicle }),
      }),
    });
  recorders.set(services, recorder);
  return recorder;
}

/** Ties the recorder to the signed-in account and the visible app. Resolves to the disconnector. */
export async function connectRecorder(
  services: Services,
  session: Session,
  hooks: RideEventHooks,
): Promise<() => void> {
  const recorder = getRecorder(services);
  const restoreUpdates = (): Promise<void> => recorder.restoreUpdates().catch(services.reportError);

  recorder.setHooks(hooks);
  await recorder.setOwner(session.getAccountId()).catch(services.reportError);
  if (AppState.currentState !== "background") await restoreUpdates();

  const unsubscribe = session.store.subscribe((state) => {
    // The server can end a session while the phone is in a pocket, and the ride must go on.
    if (!state.isExpired) recorder.setOwner(selectAccountId(state)).catch(services.reportError);
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void restoreUpdates();
  });
  const timer = setInterval(() => void recorder.advanceTime(), TIMER_INTERVAL_MS);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}

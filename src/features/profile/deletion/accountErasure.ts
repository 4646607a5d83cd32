import { onlineManager } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { ApiConnection } from "@/api/connection";
import type { Session } from "@/api/session";
import { showToast } from "@/components/showToast";
import { getRecorder } from "@/features/recording/connectRecorder";
import { i18n } from "@/locales/i18n";
import type { Services } from "@/services/Services";

import { deleteLocalAccount, listLocalAccountIds } from "./localAccounts";

/** Erases the phone's data of a deleted account, which must already be signed out. */
export async function eraseAccount(
  services: Services,
  session: Session,
  accountId: string,
): Promise<void> {
  const recorder = getRecorder(services);
  const { ride } = recorder.store.getState();
  // Stops this account's ride, and waits for the pause that the recorder stores on sign-out.
  // Another account's ride goes on, even if that account's session has expired.
  if (!ride || ride.ownerId === accountId) {
    await recorder.setOwner(session.getAccountId()).catch(services.reportError);
  }
  await deleteLocalAccount(services.database, accountId);
}

/**
 * Erases signed-out accounts that the server reports as deleted: after a lost response, a killed
 * app, or a deletion on another device. It checks at launch, on reconnect and at each sign-out.
 * Returns the function that stops it.
 */
export function startAccountErasure(
  { guestApi, session }: ApiConnection,
  services: Services,
): () => void {
  /** False without an answer, because an ended session alone must never cost a ride. */
  function fetchIsDeleted(id: string): Promise<boolean> {
    return readData(guestApi.GET("/accounts/{id}/status", { params: { path: { id } } })).then(
      ({ isDeleted }) => isDeleted,
      () => false,
    );
  }

  async function eraseDeletedAccounts(previousAccountId?: string): Promise<void> {
    const accountIds = new Set(await listLocalAccountIds(services.database));
    if (previousAccountId) accountIds.add(previousAccountId);

    for (const accountId of accountIds) {
      if (accountId === session.getAccountId() || !(await fetchIsDeleted(accountId))) continue;
      await eraseAccount(services, session, accountId);
      if (accountId === previousAccountId && session.store.getState().isExpired) {
        // Withdraws Sign-in's notice that the session expired and the rides are safe.
        await session.signOut();
        showToast(i18n.t("profile.deletion.done"));
      }
    }
  }

  function startCheck(previousAccountId?: string): void {
    if (!onlineManager.isOnline()) return;
    eraseDeletedAccounts(previousAccountId).catch(services.reportError);
  }

  const unsubscribers = [
    onlineManager.subscribe(() => startCheck()),
    session.subscribeToAccount((_, previousAccountId) => {
      if (previousAccountId) startCheck(previousAccountId);
    }),
  ];
  startCheck();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

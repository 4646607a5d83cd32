import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Runtime } from "@/createRuntime";
import { importPhoto } from "@/features/photos/localPhotos";
import type { Database } from "@/services/database";
import { writeValue } from "@/storage/keyValues";
import { createCredentials, OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createApiError, type FakeApi } from "@/testing/FakeApi";
import { TEST_VEHICLE } from "@/testing/FakeRideServer";
import { fillInput, pressButton } from "@/testing/interactions";
import { finishLocalRide } from "@/testing/localRides";
import {
  createFakeApi,
  renderScreen,
  startTestApp,
  type RenderOptions,
  type TestApp,
} from "@/testing/render";

import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { listLocalAccountIds } from "./localAccounts";

/** Adds a row of `ownerId` to every table. A new table must be added here. */
async function fillTables(runtime: Runtime, ownerId: string) {
  await finishLocalRide(runtime, { ownerId });
  await importPhoto(runtime.services, ownerId, "file:///home.jpg");
  await writeValue(runtime.services.database, ownerId, "draft", { title: "Unfinished" });
}

/** The row count of every table, without the values that belong to the device. */
async function countRows(database: Database) {
  const tables = await database.selectAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const counts: Record<string, number> = {};
  for (const { name } of tables) {
    const rows = await database.selectAll<{ owner_id?: string }>(`SELECT * FROM ${name}`);
    counts[name] = rows.filter((row) => row.owner_id !== "device").length;
  }
  return counts;
}

function endSession(api: FakeApi, { isDeleted }: { isDeleted: boolean }) {
  const refuseRequest = () => {
    throw createApiError(401, "unauthenticated");
  };
  api.handle("get", "/me", refuseRequest);
  api.handle("post", "/me/deletion", refuseRequest);
  api.handle("post", "/auth/refresh", refuseRequest);
  api.handle("get", "/accounts/{id}/status", () => ({ isDeleted }));
}

async function renderDeletion(user = TEST_USER, options: RenderOptions = {}) {
  const api = options.api ?? createFakeApi();
  api.handle("post", "/me/deletion", () => undefined);
  return renderScreen(<DeleteAccountScreen user={user} />, { ...options, api });
}

async function confirmDeletion() {
  pressButton("Delete my account");
  const button = await screen.findByRole("button", { name: "Delete for good" });
  await act(async () => fireEvent.press(button));
}

async function deleteWithPassword() {
  fillInput("Password", "correct horse");
  await confirmDeletion();
}

function expectNoLocalAccount({ services }: TestApp) {
  return waitFor(async () => expect(await listLocalAccountIds(services.database)).toEqual([]));
}

it("has a fixture that fills every table", async () => {
  const { runtime, services } = await startTestApp();

  await fillTables(runtime, TEST_USER.id);

  const counts = Object.entries(await countRows(services.database));
  expect(counts.filter(([, rowCount]) => rowCount === 0)).toEqual([]);
});

it("erases the account from every table and keeps another account's rows", async () => {
  const { api, services, runtime: guestRuntime } = await startTestApp({ isGuest: true });
  await fillTables(guestRuntime, OTHER_ACCOUNT_ID);
  const initialCounts = await countRows(services.database);
  const { runtime } = await renderDeletion(TEST_USER, { api, services });
  await act(() => fillTables(runtime, TEST_USER.id));
  await act(() => runtime.recorder.startRide(TEST_VEHICLE));

  await deleteWithPassword();

  await waitFor(async () => expect(await countRows(services.database)).toEqual(initialCounts));
  expect(await services.secureStorage.getItem("credentials")).toBeNull();
  expect(await services.location.getUpdateStatus()).toBe("stopped");
});

it("shows an incorrect password under its field and stays signed in", async () => {
  const { api, runtime } = await renderDeletion();
  api.handle("post", "/me/deletion", () => {
    throw createApiError(422, "incorrect_password", { password: "incorrect_password" });
  });

  await deleteWithPassword();

  expect(await screen.findByText("That isn’t your current password.")).toBeOnTheScreen();
  expect(runtime.connection.session.getAccountId()).toBe(TEST_USER.id);
});

it("confirms a phone account with a code", async () => {
  const { api } = await renderDeletion({ ...TEST_USER, phoneNumber: "+821012345678" });
  api.handle("post", "/me/deletion/code", () => undefined);
  fireEvent.press(screen.getByRole("checkbox"));
  pressButton("Send code");
  await screen.findByText("We sent a code to 010-1234-5678.");

  fillInput("Verification code", "123456");
  await confirmDeletion();

  expect(api.listRequests("post", "/me/deletion").map(({ body }) => body)).toEqual([
    { code: "123456", deletesPosts: true },
  ]);
});

describe("without the deletion's response", () => {
  it("erases the account once the server has ended its session", async () => {
    const app = await startTestApp();
    await fillTables(app.runtime, TEST_USER.id);
    endSession(app.api, { isDeleted: true });

    await app.runtime.connection.api.GET("/me");

    await expectNoLocalAccount(app);
    expect(app.runtime.connection.session.store.getState().isExpired).toBe(false);
  });

  it("erases a signed-out account at the next launch", async () => {
    const { api, runtime, services } = await startTestApp({ isGuest: true });
    await fillTables(runtime, TEST_USER.id);
    endSession(api, { isDeleted: true });

    await expectNoLocalAccount(await startTestApp({ api, services, isGuest: true }));
  });

  it("keeps the rides of an account whose session merely ended", async () => {
    const { api, runtime, services } = await startTestApp();
    await fillTables(runtime, TEST_USER.id);
    endSession(api, { isDeleted: false });

    await runtime.connection.api.GET("/me");
    const statusPath = `/accounts/${TEST_USER.id}/status`;
    await waitFor(() => expect(api.listRequests("get", statusPath)).toHaveLength(1));
    await runtime.connection.session.signIn(createCredentials(OTHER_ACCOUNT_ID));

    expect(await countRows(services.database)).toMatchObject({ local_rides: 1, local_photos: 1 });
  });
});

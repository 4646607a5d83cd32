import { createCredentials, OTHER_ACCOUNT_ID } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { FakeRideServer, TEST_VEHICLE } from "@/testing/FakeRideServer";
import { generateFixes } from "@/testing/generateFixes";
import { createFakeApi, startTestApp } from "@/testing/render";

const { fixes } = generateFixes({ durationSeconds: 40, speedMps: 20 });

/** Records 800 m. The server ends the session after the first 400 m. */
async function recordThroughExpiry() {
  const api = createFakeApi();
  const server = new FakeRideServer(api);
  api.handle("post", "/auth/refresh", () => {
    throw createApiError(401, "invalid_refresh_token");
  });
  const { runtime, services } = await startTestApp({ api });
  const { session } = runtime.connection;
  const { location } = services;

  await runtime.recorder.startRide(TEST_VEHICLE);
  await location.playFixes(fixes.slice(0, 21));
  await session.refresh(createCredentials().accessToken);
  await location.playFixes(fixes.slice(21));
  return { ...runtime, server, session, location };
}

describe("when the session expires during a ride", () => {
  it("keeps recording", async () => {
    const { recorder } = await recordThroughExpiry();

    expect(recorder.store.getState().ride).toMatchObject({
      state: "recording",
      distanceM: expect.closeTo(800, -1),
    });
  });

  it("uploads the finished ride after the next sign-in", async () => {
    const { recorder, server, session, uploadQueue } = await recordThroughExpiry();
    const { id } = await recorder.finishRide();

    await session.signIn(createCredentials());
    await uploadQueue.reloadItems().then(uploadQueue.waitUntilIdle);

    expect(server.rides.get(id)?.ride.isUploadComplete).toBe(true);
  });

  it("hides the ride and stops updates when another account signs in", async () => {
    const { recorder, session, location } = await recordThroughExpiry();

    await session.signIn(createCredentials(OTHER_ACCOUNT_ID));
    await recorder.advanceTime();

    expect(recorder.store.getState().ride).toBeNull();
    expect(location.updateStatus).toBe("stopped");
  });
});

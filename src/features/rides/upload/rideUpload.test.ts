import { listRidePoints } from "@/features/recording/localRides";
import { createCredentials, OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { createServerRide, FakeRideServer, TEST_VEHICLE } from "@/testing/FakeRideServer";
import { finishLocalRide } from "@/testing/localRides";
import { createFakeApi, startTestApp } from "@/testing/render";

import { rideKeys } from "../rideKeys";
import { createRideCommands } from "./rideCommands";

async function setUp() {
  const api = createFakeApi();
  const server = new FakeRideServer(api);
  const { runtime, services } = await startTestApp({ api });
  const queue = runtime.uploadQueue;
  const waitForUploads = () => queue.reloadItems().then(queue.waitUntilIdle);
  const getCommands = (rideId: string) => createRideCommands(queue, TEST_USER.id, rideId);
  const listBatchSizes = (rideId: string) =>
    api
      .listRequests("post", `/rides/${rideId}/points`)
      .map(({ body }) => (body as { points: unknown[] }).points.length);
  const { recorder } = runtime;
  return {
    api,
    server,
    runtime,
    services,
    queue,
    recorder,
    waitForUploads,
    getCommands,
    listBatchSizes,
  };
}

describe("a finished ride", () => {
  it("is sent in batches within the server's limit", async () => {
    const { runtime, server, waitForUploads, listBatchSizes } = await setUp();
    const { id } = await finishLocalRide(runtime, { pointCount: 4500 });
    await waitForUploads();
    expect(listBatchSizes(id)).toEqual([2000, 2000, 500]);
    expect(server.rides.get(id)?.ride.isUploadComplete).toBe(true);
  });

  it("resends only the points that the server lacks", async () => {
    const { runtime, server, waitForUploads, listBatchSizes } = await setUp();
    const stored = server.addRide(TEST_USER.id, createServerRide({ isUploadComplete: false }));
    for (let seq = 10; seq < 100; seq += 1) {
      stored.points.set(seq, { seq, lat: 37, lng: 127, segment: 0, t: "2027-01-10T00:00:00Z" });
    }
    await finishLocalRide(runtime, { id: stored.ride.id, pointCount: 102 });
    await waitForUploads();
    expect(listBatchSizes(stored.ride.id)).toEqual([10, 2]);
  });

  it("keeps its points while the server does not confirm them", async () => {
    const { api, runtime, services, waitForUploads } = await setUp();
    api.handle("post", "/rides/{id}/points", () => undefined);
    const { id, pointCount } = await finishLocalRide(runtime);
    await waitForUploads();
    expect(await listRidePoints(services.database, id)).toHaveLength(pointCount);
  });

  it("gives up its local points once the server confirms them", async () => {
    const { runtime, services, waitForUploads } = await setUp();
    const { id } = await finishLocalRide(runtime);
    await waitForUploads();
    expect(await listRidePoints(services.database, id)).toEqual([]);
  });

  it("is in the cache of a launch that follows its upload at once", async () => {
    const { api, runtime, services, waitForUploads } = await setUp();
    const { id } = await finishLocalRide(runtime);
    await waitForUploads();
    runtime.stop();
    const relaunched = await startTestApp({ api, services });
    expect(relaunched.runtime.queryClient.getQueryData(rideKeys.getDetail(id))).toMatchObject({
      id,
      pauseCount: 1,
    });
  });

  it("that another phone deleted can be saved as a new ride with its changes", async () => {
    const { runtime, server, waitForUploads, getCommands } = await setUp();
    server.deleteRide(TEST_USER.id, "deleted");
    const { pointCount } = await finishLocalRide(runtime, { id: "deleted" });
    await getCommands("deleted").editRide([{ title: "Namsan" }]);
    await waitForUploads();
    await getCommands("deleted").saveAsNewRide("new");
    await waitForUploads();
    expect(server.rides.get("new")?.ride).toMatchObject({
      title: "Namsan",
      pointCount,
      isUploadComplete: true,
    });
  });

  it("waits through another account's session for its own", async () => {
    const { runtime, services, server, waitForUploads } = await setUp();
    const { session } = runtime.connection;
    services.network.setConnected(false);
    const { id } = await finishLocalRide(runtime);
    await session.signIn(createCredentials(OTHER_ACCOUNT_ID));
    services.network.setConnected(true);
    await waitForUploads();
    expect(server.rides.size).toBe(0);

    await session.signIn(createCredentials());
    await waitForUploads();
    expect(server.rides.get(id)?.ownerId).toBe(TEST_USER.id);
  });
});

describe("an active ride", () => {
  it("has its state on the server", async () => {
    const { recorder, server, waitForUploads } = await setUp();
    const { id } = await recorder.startRide(TEST_VEHICLE);
    await recorder.pauseRide();
    await waitForUploads();
    expect(server.rides.get(id)?.ride.state).toBe("paused");
  });

  it("has its state on the server once another phone's ride has ended", async () => {
    const { queue, recorder, server, waitForUploads } = await setUp();
    const remote = server.addRide(TEST_USER.id, createServerRide({ state: "recording" }));
    const { id } = await recorder.startRide(TEST_VEHICLE);
    await waitForUploads();
    remote.ride.state = "finished";
    queue.resumeUploads();
    await waitForUploads();
    expect(server.rides.get(id)?.ride.state).toBe("recording");
  });

  it("uploads when finished although another phone's ride is active", async () => {
    const { recorder, server, waitForUploads } = await setUp();
    server.addRide(TEST_USER.id, createServerRide({ state: "recording" }));
    const { id } = await recorder.startRide(TEST_VEHICLE);
    await waitForUploads();
    await recorder.finishRide();
    await waitForUploads();
    expect(server.rides.get(id)?.ride.isUploadComplete).toBe(true);
  });

  it("uploads when finished without waiting for its failed state update", async () => {
    const { api, recorder, server, waitForUploads } = await setUp();
    jest.spyOn(api, "fetch").mockResolvedValueOnce(new Response(null, { status: 503 }));
    const { id } = await recorder.startRide(TEST_VEHICLE);
    await waitForUploads();
    await recorder.finishRide();
    await waitForUploads();
    expect(server.rides.get(id)?.ride.isUploadComplete).toBe(true);
  });

  it("leaves the server when discarded", async () => {
    const { recorder, server, waitForUploads } = await setUp();
    await recorder.startRide(TEST_VEHICLE);
    await waitForUploads();
    await recorder.discardRide();
    await waitForUploads();
    expect(server.rides.size).toBe(0);
  });
});

describe("a change", () => {
  it("made offline follows its ride to the server", async () => {
    const { runtime, services, server, waitForUploads, getCommands } = await setUp();
    services.network.setConnected(false);
    const { id } = await finishLocalRide(runtime);
    await getCommands(id).editRide([{ title: "Namsan" }, { story: "Dry roads." }]);
    await getCommands(id).confirmMileage({ vehicle: TEST_VEHICLE, distanceM: 2000 });
    services.network.setConnected(true);
    await waitForUploads();
    expect(server.rides.get(id)?.ride).toMatchObject({
      title: "Namsan",
      story: "Dry roads.",
      mileageStatus: "added",
    });
  });

  it("replaces a refused change of the same field only", async () => {
    const { api, queue, server, waitForUploads, getCommands } = await setUp();
    const { ride } = server.addRide(TEST_USER.id, createServerRide());
    api.handle("patch", "/rides/{id}", ({ body }) => {
      if (body.title !== "Namsan") throw createApiError(422, "validation_failed");
      return ride;
    });
    await getCommands(ride.id).editRide([
      { title: "Refused" },
      { story: "Refused" },
      { title: "Namsan" },
    ]);
    await waitForUploads();
    expect(queue.store.getState().items.map(({ payload }) => payload)).toEqual([
      { story: "Refused" },
    ]);
  });

  it("to a ride that another phone deleted is dropped", async () => {
    const { queue, server, waitForUploads, getCommands } = await setUp();
    server.deleteRide(TEST_USER.id, "ride-1");
    await getCommands("ride-1").editRide([{ title: "Namsan" }]);
    await waitForUploads();
    expect(queue.store.getState().items).toEqual([]);
  });
});

it("sends no point of a ride that was deleted offline", async () => {
  const { runtime, services, waitForUploads, getCommands, listBatchSizes } = await setUp();
  services.network.setConnected(false);
  const { id } = await finishLocalRide(runtime);
  await getCommands(id).deleteRide();
  services.network.setConnected(true);
  await waitForUploads();
  expect(listBatchSizes(id)).toEqual([]);
});

it("adds the confirmed mileage of an uploaded ride that was then deleted offline", async () => {
  const { server, services, waitForUploads, getCommands } = await setUp();
  const ride = createServerRide({ distanceM: 50_000, mileageStatus: "available" });
  const stored = server.addRide(TEST_USER.id, ride);
  services.network.setConnected(false);
  await getCommands(ride.id).confirmMileage({ vehicle: TEST_VEHICLE, distanceM: ride.distanceM });
  await getCommands(ride.id).deleteRide();
  services.network.setConnected(true);
  await waitForUploads();
  expect([stored.mileageAddedM, server.rides.has(ride.id)]).toEqual([50_000, false]);
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ridePhotoList } from "@/features/rides/ridePhotoList";
import { createRideCommands } from "@/features/rides/upload/rideCommands";
import { createCredentials, OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { UNREADABLE_IMAGE_URI } from "@/testing/createFakePhotoService";
import { createApiError } from "@/testing/FakeApi";
import { createServerPhoto, handlePhotoRequests } from "@/testing/fakePhotos";
import { createFakeApi, renderScreen } from "@/testing/render";

import { photoKeys } from "../photoKeys";
import { PhotoListSection } from "./PhotoListSection";

const RIDE_ID = "ride-1";
const SECTION = (
  <PhotoListSection list={ridePhotoList} parentId={RIDE_ID} title="Photos" emptyMessage="None" />
);

function findButton(name: string) {
  return screen.findByRole("button", { name });
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    const button = (await screen.findAllByRole("button", { name })).at(-1)!;
    await act(async () => fireEvent.press(button));
  }
}

async function renderSection(photoIds: string[] = []) {
  const api = createFakeApi();
  const server = handlePhotoRequests(api, photoIds);
  const app = await renderScreen(SECTION, { api });
  await findButton(photoIds.length > 0 ? "Photo 1" : "Add photos");
  return {
    ...app,
    server,
    setConnected: (value: boolean) => act(async () => app.services.network.setConnected(value)),
    waitForUploads: () => act(() => app.runtime.uploadQueue.waitUntilIdle()),
    listLocalPhotos: () => app.services.database.selectAll("SELECT id FROM local_photos"),
  };
}

describe("picking", () => {
  it("uploads a camera photo at 2048 px and deletes the phone's copy", async () => {
    const { server, listLocalPhotos } = await renderSection();

    await pressButtons("Add photos", "Take a photo");

    await findButton("Photo 1");
    expect(server.files.get(server.ridePhotoIds[0]!)).toBe("file:///camera.jpg@2048");
    expect(await listLocalPhotos()).toEqual([]);
  });

  it("explains a denied camera and opens Settings", async () => {
    const { services } = await renderSection();
    services.photos.requestCameraPermission.mockResolvedValue(false);

    await pressButtons("Add photos", "Take a photo", "Open Settings");

    expect(services.openSettings).toHaveBeenCalled();
    expect(services.photos.pickImages).not.toHaveBeenCalled();
  });

  it("keeps the readable photos of a pick", async () => {
    const { services } = await renderSection();
    services.photos.pickImages.mockResolvedValue([UNREADABLE_IMAGE_URI, "file:///b.jpg"]);

    await pressButtons("Add photos", "Choose from gallery");

    expect(await screen.findByText(/Couldn’t add 1 photo/)).toBeOnTheScreen();
    expect(await findButton("Photo 1")).toBeOnTheScreen();
  });

  it("stops at the list's limit", async () => {
    const { services, server, waitForUploads } = await renderSection([..."abcdefghi"]);
    services.photos.pickImages.mockResolvedValue(["file:///1.jpg", "file:///2.jpg"]);

    await pressButtons("Add photos", "Choose from gallery");
    await screen.findByText("Photos · 10 of 10");
    await waitForUploads();

    expect(server.ridePhotoIds).toHaveLength(10);
    expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
  });

  it("attaches an album photo without uploading it", async () => {
    const { api, server } = await renderSection();
    server.files.set("memory", "");
    const album = {
      vehicleId: "vehicle",
      name: "MT-07",
      catalogModel: null,
      photos: [createServerPhoto("memory")],
    };
    api.handle("get", "/albums", () => ({ items: [album], nextCursor: null }));

    await pressButtons("Add photos", "Choose from garage album");
    fireEvent.press(await screen.findByRole("checkbox", { name: "MT-07, Photo 1" }));
    await pressButtons("Add 1 photo");

    await findButton("Photo 1");
    expect(server.ridePhotoIds).toEqual(["memory"]);
    expect(api.listRequests("post", "/photos")).toEqual([]);
  });

  it("adds the photo of a pick that Android interrupted", async () => {
    const { api, services, runtime, server } = await renderSection();
    services.photos.pickImages.mockReturnValue(new Promise(() => undefined));
    await pressButtons("Add photos", "Take a photo");
    screen.unmount();
    runtime.stop();
    services.photos.takePendingImages.mockResolvedValueOnce(["file:///pending.jpg"]);

    await renderScreen(SECTION, { api, services });

    await findButton("Photo 1");
    expect([...server.files.values()]).toEqual(["file:///pending.jpg@2048"]);
  });
});

describe("the queue", () => {
  it("keeps an offline photo and uploads it on reconnect", async () => {
    const { server, setConnected } = await renderSection();
    await setConnected(false);
    await pressButtons("Add photos", "Take a photo");
    await findButton("Photo 1, Saved on this phone");

    await setConnected(true);

    await findButton("Photo 1");
    expect(server.ridePhotoIds).toHaveLength(1);
  });

  it("shows why a photo was refused, and retries it", async () => {
    const { api } = await renderSection();
    api.handle("post", "/photos", () => Promise.reject(createApiError(422, "photo_corrupt")));
    await pressButtons("Add photos", "Take a photo");
    await screen.findByText(/This photo is damaged/);
    handlePhotoRequests(api);

    await pressButtons("Try again");

    expect(await findButton("Photo 1")).toBeOnTheScreen();
  });

  it("never uploads a photo that was removed while queued", async () => {
    const { server, setConnected, waitForUploads, listLocalPhotos } = await renderSection();
    await setConnected(false);
    await pressButtons("Add photos", "Take a photo");

    await pressButtons("Photo 1, Saved on this phone", "Remove", "Remove");
    await setConnected(true);
    await waitForUploads();

    expect(server.files.size).toBe(0);
    expect(await listLocalPhotos()).toEqual([]);
  });

  it("removes an uploaded photo while offline", async () => {
    const { server, setConnected, waitForUploads } = await renderSection(["a", "b"]);
    await setConnected(false);

    await pressButtons("Photo 2", "Remove", "Remove", "Close");
    await screen.findByText("Photos · 1 of 10");
    await setConnected(true);
    await waitForUploads();

    expect(server.ridePhotoIds).toEqual(["a"]);
  });

  it("keeps a photo for its own account when the account changes mid-upload", async () => {
    const { api, runtime, waitForUploads } = await renderSection();
    const { session } = runtime.connection;
    let finishUpload = () => {};
    api.handle("post", "/photos", async ({ body }) => {
      await new Promise<void>((resolve) => (finishUpload = resolve));
      return { ...createServerPhoto(body.id), storagePath: "" };
    });
    await pressButtons("Add photos", "Take a photo");
    await waitFor(() => expect(api.listRequests("post", "/photos")).toHaveLength(1));
    screen.unmount();

    await session.signIn(createCredentials(OTHER_ACCOUNT_ID));
    finishUpload();
    await waitForUploads();
    const server = handlePhotoRequests(api);
    expect(api.requests.map(({ accessToken }) => accessToken)).not.toContain(
      createCredentials(OTHER_ACCOUNT_ID).accessToken,
    );

    await session.signIn(createCredentials());
    await waitFor(() => expect(server.ridePhotoIds).toHaveLength(1));
  });

  it("discards the queued photos of a deleted ride", async () => {
    const { runtime, setConnected, listLocalPhotos } = await renderSection();
    await setConnected(false);
    await pressButtons("Add photos", "Take a photo");
    await findButton("Photo 1, Saved on this phone");

    await act(createRideCommands(runtime.uploadQueue, TEST_USER.id, RIDE_ID).deleteRide);

    expect(await listLocalPhotos()).toEqual([]);
  });

  it("drops a photo whose ride another phone deleted", async () => {
    const { api, runtime, waitForUploads } = await renderSection();
    api.handle("put", "/rides/{id}/photos/{photoId}", () =>
      Promise.reject(createApiError(410, "ride_deleted")),
    );

    await pressButtons("Add photos", "Take a photo");
    await waitFor(() => expect(api.requests.at(-1)?.method).toBe("put"));
    await waitForUploads();

    expect(runtime.uploadQueue.store.getState().items).toEqual([]);
  });
});

it("fetches a new URL when an expired one fails to load", async () => {
  const { api, runtime } = await renderSection(["a"]);
  api.handle("get", "/rides/{id}/photos", () => [createServerPhoto("a", "renewed")]);
  runtime.queryClient.setQueryData(photoKeys.getList("ride", RIDE_ID), [createServerPhoto("a")], {
    updatedAt: Date.now() - 3 * 3_600_000,
  });

  fireEvent(screen.getByTestId("photo-a-thumbnail"), "error", { nativeEvent: { error: "403" } });

  const image = await screen.findByTestId("photo-a-thumbnail");
  expect(image.props.source).toMatchObject([
    { uri: "http://api.test/photos/a/thumbnail?signature=renewed", cacheKey: "a.thumbnail" },
  ]);
});

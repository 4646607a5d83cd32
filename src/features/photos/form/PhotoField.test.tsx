import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";

import { Button } from "@/components/Button";
import { createServerPhoto, handlePhotoRequests } from "@/testing/fakePhotos";
import { pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import type { Photo } from "../types";
import { PhotoField } from "./PhotoField";
import { useFormPhotos } from "./useFormPhotos";

interface FormProps {
  initialPhotos?: Photo[];
  onDraftChange?: (photos: Photo[]) => void;
  onSubmit: (photoIds: string[]) => Promise<void>;
}

function Form({ initialPhotos = [], onDraftChange, onSubmit }: FormProps) {
  const [photos, setPhotos] = useState(initialPhotos);
  const { submitPhotos } = useFormPhotos(photos);
  return (
    <>
      <PhotoField
        value={photos}
        onChange={(value) => {
          setPhotos(value);
          onDraftChange?.(value);
        }}
        maxCount={3}
        formKey="test"
        isKeptInDraft={onDraftChange !== undefined}
      />
      <Button label="Submit" onPress={() => void submitPhotos(onSubmit)} />
    </>
  );
}

async function renderForm(props: Partial<FormProps> = {}) {
  const api = createFakeApi();
  const server = handlePhotoRequests(api, ["a", "b", "c"]);
  const onSubmit = jest.fn(async (photoIds: string[]) => server.assertUploaded(photoIds));
  const app = await renderScreen(<Form onSubmit={onSubmit} {...props} />, { api });
  app.services.photos.pickImages.mockResolvedValue(["file:///1.jpg", "file:///2.jpg"]);
  const listLocalPhotos = () => app.services.database.selectAll("SELECT id FROM local_photos");
  return { ...app, server, onSubmit, listLocalPhotos };
}

async function pickTwoPhotos(expectedName = "Photo 2") {
  pressButton("Add photos");
  pressButton("Choose from gallery");
  await screen.findByRole("button", { name: expectedName });
}

const submitForm = () => act(async () => pressButton("Submit"));

it("submits the ids in the order picked, and releases the phone's copies", async () => {
  const { server, onSubmit, listLocalPhotos } = await renderForm();
  await pickTwoPhotos();

  await submitForm();

  const files = onSubmit.mock.calls[0]![0].map((id) => server.files.get(id));
  expect(files).toEqual(["file:///1.jpg@2048", "file:///2.jpg@2048"]);
  expect(await listLocalPhotos()).toEqual([]);
});

it("covers the form while picked photos are compressed", async () => {
  const { services } = await renderForm();
  services.photos.compressImage.mockReturnValue(new Promise(() => undefined));

  pressButton("Add photos");
  pressButton("Choose from gallery");

  expect(await screen.findByText("Preparing 2 photos…")).toBeOnTheScreen();
});

it("uploads photos picked offline once the phone reconnects", async () => {
  const { services, server } = await renderForm();
  await act(async () => services.network.setConnected(false));
  await pickTwoPhotos("Photo 2, Saved on this phone");

  await act(async () => services.network.setConnected(true));

  await screen.findByRole("button", { name: "Photo 2" });
  expect([...server.files.values()]).toContain("file:///2.jpg@2048");
});

it.each([
  ["Use as cover", ["c", "a", "b"]],
  ["Move earlier", ["a", "c", "b"]],
  ["Remove", ["a", "b"]],
])("applies the viewer's %s to the order", async (action, expectedIds) => {
  const initialPhotos = ["a", "b", "c"].map((id) => createServerPhoto(id));
  const onDraftChange = jest.fn<void, [Photo[]]>();
  await renderForm({ initialPhotos, onDraftChange });

  pressButton("Photo 3");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: action })));

  expect(onDraftChange.mock.lastCall?.[0].map(({ id }) => id)).toEqual(expectedIds);
});

it("cancels the uploads of a form that is closed without a draft", async () => {
  const { services, runtime, listLocalPhotos } = await renderForm();
  await act(async () => services.network.setConnected(false));
  await pickTwoPhotos("Photo 2, Saved on this phone");

  screen.unmount();

  await waitFor(() => expect(runtime.uploadQueue.store.getState().items).toEqual([]));
  expect(await listLocalPhotos()).toEqual([]);
});

it("uploads a restored draft's photos again after the server cleaned them up", async () => {
  let draft = "";
  const onDraftChange = (photos: Photo[]) => void (draft = JSON.stringify(photos));
  const { api, services, runtime, server, onSubmit } = await renderForm({ onDraftChange });
  await pickTwoPhotos();
  screen.unmount();
  runtime.stop();
  server.files.clear();

  await renderScreen(<Form initialPhotos={JSON.parse(draft)} onSubmit={onSubmit} />, {
    api,
    services,
  });
  await submitForm();

  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(2));
  expect([...server.files.values()]).toEqual(["file:///1.jpg@2048", "file:///2.jpg@2048"]);
});

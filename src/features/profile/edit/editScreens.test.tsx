import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CURRENT_USER_KEY } from "@/api/currentUser";
import { TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { createServerPhoto, handlePhotoRequests } from "@/testing/fakePhotos";
import { fillInput, pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen } from "@/testing/render";

import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { EditProfileScreen } from "./EditProfileScreen";

async function renderEditor(user = TEST_USER) {
  const api = createFakeApi();
  const photoServer = handlePhotoRequests(api);
  api.handle("put", "/me", ({ body: { nickname, region, avatarPhotoId } }) => {
    photoServer.assertUploaded(avatarPhotoId ? [avatarPhotoId] : []);
    const avatar = avatarPhotoId ? createServerPhoto(avatarPhotoId) : null;
    return { ...user, nickname, region, avatar };
  });
  const { runtime, onNavigate } = await renderScreen(<EditProfileScreen user={user} />, { api });

  async function saveProfile() {
    pressButton("Save");
    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    return runtime.queryClient.getQueryData(CURRENT_USER_KEY);
  }
  return { photoServer, saveProfile };
}

describe("EditProfileScreen", () => {
  it("saves the nickname and the region", async () => {
    const { saveProfile } = await renderEditor();

    fillInput("Nickname", "Coastal");
    fireEvent.press(screen.getByText("Not set"));
    fireEvent.press(screen.getByRole("radio", { name: "Jeju" }));

    expect(await saveProfile()).toMatchObject({ nickname: "Coastal", region: "jeju" });
  });

  it("uploads a picked photo as the avatar", async () => {
    const { photoServer, saveProfile } = await renderEditor();

    pressButton("Add a photo");
    fireEvent.press(screen.getByText(/gallery/i));
    await screen.findByText("Change photo");

    expect(await saveProfile()).toMatchObject({ avatar: { id: [...photoServer.files.keys()][0] } });
  });

  it("removes the avatar", async () => {
    const { saveProfile } = await renderEditor({ ...TEST_USER, avatar: createServerPhoto("old") });

    pressButton("Remove photo");

    expect(await saveProfile()).toMatchObject({ avatar: null });
  });
});

describe("ChangePasswordScreen", () => {
  it("keeps the new password when the current one is refused", async () => {
    const { api } = await renderScreen(<ChangePasswordScreen />);
    api.handle("put", "/me/password", () => {
      throw createApiError(422, "incorrect_password", { password: "incorrect_password" });
    });

    fillInput("Current password", "incorrect");
    fillInput("New password", "another long password");
    pressButton("Save");

    expect(await screen.findByText("That isn’t your current password.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("another long password")).toBeOnTheScreen();
  });
});

it.each([
  ["EditProfileScreen", <EditProfileScreen key="profile" user={TEST_USER} />],
  ["ChangePasswordScreen", <ChangePasswordScreen key="password" />],
])("disables Save on %s while offline", async (_, element) => {
  await renderScreen(element);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

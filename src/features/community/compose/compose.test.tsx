import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { OTHER_ACCOUNT_ID, TEST_USER } from "@/testing/accounts";
import { createApiError } from "@/testing/FakeApi";
import { buildPost, installFakePosts, TEST_AUTHOR } from "@/testing/fakePosts";
import { fillInput, pressButton } from "@/testing/interactions";
import { createFakeApi, renderScreen, type TestApp } from "@/testing/render";

import { PostLoader } from "../PostLoader";
import { ComposePostScreen } from "./ComposePostScreen";
import { EditPostScreen } from "./EditPostScreen";

async function openCompose() {
  const api = createFakeApi();
  const { posts } = installFakePosts(api);
  const element = <ComposePostScreen accountId={TEST_USER.id} category="advice" />;
  const app = await renderScreen(element, { api });
  await screen.findByLabelText("Title");
  return { ...app, posts };
}

async function relaunchApp({ api, services, runtime }: TestApp, accountId = TEST_USER.id) {
  screen.unmount();
  runtime.stop();
  const element = <ComposePostScreen accountId={accountId} category="ride" />;
  await renderScreen(element, { api, services });
  await screen.findByLabelText("Title");
}

function listSentIds({ api }: TestApp) {
  return api.listRequests("post", "/posts").map(({ body }) => (body as { id: string }).id);
}

it("publishes in the category that it opened with, and opens the post", async () => {
  const { posts, onNavigate } = await openCompose();
  fillInput("Title", " First bike? ");

  pressButton("Post");

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect([...posts.values()]).toMatchObject([{ category: "advice", title: "First bike?" }]);
  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: "PostDetail" });
});

it("requires a title", async () => {
  const app = await openCompose();

  pressButton("Post");

  expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
  expect(listSentIds(app)).toEqual([]);
});

it("restores the draft after a relaunch", async () => {
  const app = await openCompose();
  fillInput("Text", "예산은 500만 원");

  await relaunchApp(app);

  expect(screen.getByLabelText("Text")).toHaveDisplayValue("예산은 500만 원");
  expect(screen.getByLabelText("Purchase advice")).toBeSelected();
});

it("keeps a draft from another account", async () => {
  const app = await openCompose();
  fillInput("Title", "First bike?");

  await relaunchApp(app, OTHER_ACCOUNT_ID);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

it("retries a failed send with the same id after a relaunch", async () => {
  const app = await openCompose();
  app.api.handle("post", "/posts", () => Promise.reject(createApiError(500, "internal_error")));
  fillInput("Title", "First bike?");
  pressButton("Post");
  await screen.findByText(/went wrong|problem/);

  await relaunchApp(app);
  pressButton("Post");

  await screen.findByText(/went wrong|problem/);
  const [firstId] = listSentIds(app);
  expect(listSentIds(app)).toEqual([firstId, firstId]);
});

it("sends under a new id when the draft's id belongs to a deleted post", async () => {
  const app = await openCompose();
  app.api.handle("post", "/posts", ({ body }) => {
    if (body.id === listSentIds(app)[0]) throw createApiError(409, "content_id_conflict");
    return buildPost({ id: body.id });
  });
  fillInput("Title", "First bike?");

  pressButton("Post");

  expect(await screen.findByText("Your post is up")).toBeOnTheScreen();
});

it("leaves no draft after publishing", async () => {
  const app = await openCompose();
  fillInput("Title", "First bike?");
  pressButton("Post");
  await waitFor(() => expect(app.onNavigate).toHaveBeenCalled());

  await relaunchApp(app);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

it("leaves no draft after discarding it", async () => {
  const app = await openCompose();
  fillInput("Title", "First bike?");
  fireEvent.press(await screen.findByLabelText("Discard draft"));
  fireEvent.press(await screen.findByLabelText("Discard"));
  await waitFor(() => expect(screen.getByLabelText("Title").props.value).toBe(""));

  await relaunchApp(app);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

describe("editing", () => {
  async function openEditor() {
    const api = createFakeApi();
    const post = buildPost({ author: TEST_AUTHOR });
    const { posts } = installFakePosts(api, [post]);
    const { runtime } = await renderScreen(
      <PostLoader postId={post.id}>{(loaded) => <EditPostScreen post={loaded} />}</PostLoader>,
      { api },
    );
    await screen.findByLabelText("Title");

    async function receiveTitle(title: string) {
      posts.set(post.id, { ...post, title });
      await act(async () => {
        await runtime.queryClient.refetchQueries();
        // TanStack Query notifies its observers in a later task.
        await new Promise((resolve) => setTimeout(resolve));
      });
    }
    return { post, posts, receiveTitle };
  }

  it("saves the change", async () => {
    const { post, posts } = await openEditor();
    fillInput("Title", "Sunset instead");

    pressButton("Save");

    await screen.findByText("Changes saved");
    expect(posts.get(post.id)).toMatchObject({ title: "Sunset instead", body: post.body });
  });

  it("closes no other screen when the save ends after the rider has left", async () => {
    const api = createFakeApi();
    const post = buildPost({ author: TEST_AUTHOR });
    let sendResponse = () => {};
    const response = new Promise<void>((resolve) => (sendResponse = resolve));
    api.handle("put", "/posts/{id}", () => response.then(() => post));
    const Stack = createNativeStackNavigator();
    const { onNavigate } = await renderScreen(
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Detail">
          {({ navigation }) => <Button label="Edit" onPress={() => navigation.navigate("Edit")} />}
        </Stack.Screen>
        <Stack.Screen name="Edit">{() => <EditPostScreen post={post} />}</Stack.Screen>
      </Stack.Navigator>,
      { api },
    );
    pressButton("Edit");
    pressButton("Save");
    pressButton("Close");

    sendResponse();

    await screen.findByText("Changes saved");
    expect(onNavigate).not.toHaveBeenCalled();
  });

  it("shows a newer version in an untouched form", async () => {
    const { receiveTitle } = await openEditor();

    await receiveTitle("From another phone");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("From another phone");
  });

  it("keeps typed text when a newer version arrives", async () => {
    const { receiveTitle } = await openEditor();
    fillInput("Title", "Sunset instead");

    await receiveTitle("From another phone");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sunset instead");
  });
});

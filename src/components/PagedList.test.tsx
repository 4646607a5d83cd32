import { useInfiniteQuery } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render";

import { PagedList } from "./PagedList";
import { Text } from "./Text";

type Page = { items: string[]; nextCursor: string | null };

function RideList({ fetchPage }: { fetchPage: () => Promise<Page> }) {
  const query = useInfiniteQuery({
    queryKey: ["rides"],
    queryFn: fetchPage,
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    retry: false,
  });
  return (
    <PagedList
      query={query}
      keyExtractor={(title) => title}
      renderItem={(title) => <Text>{title}</Text>}
      empty={<Text>No rides</Text>}
    />
  );
}

it("shows the empty view for an empty first page", async () => {
  await renderScreen(<RideList fetchPage={async () => ({ items: [], nextCursor: null })} />);

  expect(await screen.findByText("No rides")).toBeOnTheScreen();
});

it("shows a failed first page as an error, not as empty", async () => {
  await renderScreen(<RideList fetchPage={jest.fn().mockRejectedValue(new Error())} />);

  expect(await screen.findByText("Couldn’t load this")).toBeOnTheScreen();
  expect(screen.queryByText("No rides")).toBeNull();
});

it("keeps its items when the next page fails, and appends that page on retry", async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ["First"], nextCursor: "2" })
    .mockRejectedValueOnce(new Error())
    .mockResolvedValueOnce({ items: ["Second"], nextCursor: null });
  await renderScreen(<RideList fetchPage={fetchPage} />);

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Second")).toBeOnTheScreen();
  expect(screen.getByText("First")).toBeOnTheScreen();
});

import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";
import { ScrollView } from "react-native";

import { buildPost } from "../../../test/builders";
import { buildPage } from "../../../test/fakeApi";
import { renderApp } from "../../../test/renderApp";

// The ids of the cards in which anything rendered.
const mockRenderedPostIds = new Set();

jest.mock("./PostCard", () => {
  const { Profiler } = require("react");
  const PostCard = jest.requireActual("./PostCard").default;
  return function ProfiledPostCard(props) {
    return (
      <Profiler id={props.post.id} onRender={(id) => mockRenderedPostIds.add(id)}>
        <PostCard {...props} />
      </Profiler>
    );
  };
});

// The row height that the test setup reports to FlashList.
const ROW_HEIGHT = 100;

/** Renders a feed whose posts have their index as their like count. */
async function renderFeed(postCount) {
  const posts = Array.from({ length: postCount }, (_, index) => buildPost({ like_count: index }));
  const app = await renderApp({
    routes: { "GET /feeds/following": buildPage(posts), "PUT /posts/:id/like": { is_liked: true, like_count: 50 } },
  });
  await screen.findByRole("button", { name: "Like, 4" });
  mockRenderedPostIds.clear();
  return { ...app, posts };
}

test("a like re-renders one card", async () => {
  const { posts } = await renderFeed(5);

  await userEvent.press(screen.getByRole("button", { name: "Like, 2" }));
  await screen.findByRole("button", { name: "Unlike, 50" });

  expect([...mockRenderedPostIds]).toEqual([posts[2].id]);
});

test("a post:counts event re-renders one card", async () => {
  const { posts, services } = await renderFeed(5);
  const counts = { postId: posts[2].id, like_count: 50, comment_count: 9 };

  await act(async () => services.WebSocket.instances.at(-1).receive("post:counts", counts));
  await screen.findByRole("button", { name: "Comments, 9" });

  expect([...mockRenderedPostIds]).toEqual([posts[2].id]);
});

test("at most 25 cards are mounted after scrolling through 1,000 posts", async () => {
  await renderFeed(1000);
  const scrollView = screen.UNSAFE_getByType(FlashList).findByType(ScrollView);

  for (let index = 99; index < 1000; index += 99) {
    await act(async () =>
      fireEvent.scroll(scrollView, {
        nativeEvent: {
          contentOffset: { x: 0, y: index * ROW_HEIGHT },
          contentSize: { width: 390, height: 1000 * ROW_HEIGHT },
          layoutMeasurement: { width: 390, height: 844 },
        },
      }),
    );
  }

  expect(await screen.findByRole("button", { name: "Like, 995" })).toBeOnTheScreen();
  expect(screen.getAllByLabelText("Story options", { includeHiddenElements: true }).length).toBeLessThanOrEqual(25);
});

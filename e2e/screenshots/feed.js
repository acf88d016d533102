import { createMember, getDemoMember } from "../support/api";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests, stubRequests } from "../support/scenes";

const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();
const pressButton = (scope, name) => scope.getByRole("button", { name }).first().click();
const waitForCard = (page) => page.getByRole("article").first().waitFor();

/** Opens Home on the first seeded post that matches `predicate`, with `fields` replaced. */
async function openSeededPost(openApp, predicate, fields) {
  const member = await getDemoMember();
  let page = await member.api.get("/feeds/new");
  while (!page.items.some(predicate)) page = await member.api.get(`/feeds/new?cursor=${page.next_cursor}`);
  const post = { ...page.items.find(predicate), ...fields };

  return openApp(member, {
    async beforeLoad(appPage) {
      await stubRequests(appPage, "/feeds/following", { items: [post], next_cursor: null });
      await stubRequests(appPage, `/posts/${post.id}`, post);
    },
  });
}

scene("feeds", async ({ openApp, capture, t }) => {
  const page = await openApp(await getDemoMember());
  await waitForCard(page);
  await capture(page, "home-following");
  await openTab(page, t("post:feeds.new"));
  await capture(page, "home-new");
  await openTab(page, t("navigation.Category"));
  await waitForCard(page);
  await capture(page, "category");
  await openTab(page, t("navigation.Home"));
  await setOffline(page, true);
  await pressButton(page, t("post:card.like"));
  await capture(page, "home-offline");
});

scene("feed states", async ({ openApp, capture, t }) => {
  const page = await openApp(await createMember(), { beforeLoad: (newPage) => stallRequests(newPage, "/feeds/new") });
  await page.getByText(t("post:feeds.emptyFollowing.title")).waitFor();
  await capture(page, "home-empty");
  await openTab(page, t("post:feeds.new"));
  await capture(page, "home-loading");
  await failRequests(page, "/feeds/new");
  await openTab(page, t("navigation.Category"));
  await capture(page, "category-error");
  await stubRequests(page, "/feeds/new", { items: [], next_cursor: null });
  await pressButton(page, t("retry"));
  await capture(page, "category-empty");
});

scene("post detail", async ({ openApp, capture, t }) => {
  const page = await openSeededPost(openApp, (post) => post.comment_count >= 3 && post.author && !post.is_own);
  await pressButton(page, t("post:card.comments"));
  await page.getByRole("listitem").first().waitFor();
  await capture(page, "post-detail");
  await pressButton(page, t("post:card.menu"));
  await capture(page, "post-menu");
  await pressButton(page, t("cancel"));
  await pressButton(page, t("post:card.share"));
  await capture(page, "post-share");
  await pressButton(page, t("close"));
  await page.getByRole("textbox", { name: t("post:comments.inputLabel") }).fill("Call me any time, 090-1234-5678");
  await capture(page, "post-comment-warning");
  await pressButton(page, t("back"));
  await capture(page, "post-comment-discard");
});

scene("post extremes", async ({ openApp, capture, t }) => {
  const { user } = await getDemoMember();
  const page = await openSeededPost(openApp, (post) => post.comment_count === 0, {
    author: { ...user, display_name: "The longest pen name of thirty", handle: "twenty_characters_20" },
    category: "mutual",
    body: "We missed the last train and walked home along the river. ".repeat(35).slice(0, 2000),
    background_id: "sakura",
    like_count: 98_765,
    comment_count: 12_345,
    allow_comments: false,
    edited_at: new Date().toISOString(),
  });
  await waitForCard(page);
  await capture(page, "post-extreme-card");
  await pressButton(page, t("post:card.comments"));
  await capture(page, "post-extreme-detail");
  await pressButton(page, t("post:card.share"));
  await capture(page, "post-extreme-share");
});

scene("own anonymous post with photos", async ({ openApp, capture, t }) => {
  const images = ["city_lights", "sakura", "aurora"]
    .map((name) => `/media/background-${name}.jpg`)
    .map((url) => ({ url, thumbnail_url: url, width: 1080, height: 1080 }));
  const page = await openSeededPost(openApp, (post) => post.is_anonymous, {
    images,
    is_own: true,
    state: "hidden",
    background_id: "plain",
  });
  await waitForCard(page);
  await capture(page, "post-photos");
  await pressButton(page, t("post:photos.label", { position: 2, total: 3 }));
  await capture(page, "post-photo-viewer");
  await pressButton(page, t("close"));
  await pressButton(page, t("post:card.menu"));
  await pressButton(page, t("post:menu.delete"));
  await capture(page, "post-delete");
});

scene("post detail states", async ({ openApp, capture, t }) => {
  const member = await createMember();
  const author = await createMember();
  await member.api.put(`/users/${author.user.id}/follow`);
  const post = await author.createPost({
    body: "Same platform, same time, for three weeks now.",
    background_id: "ocean",
  });
  const page = await openApp(member);
  await pressButton(page, t("post:card.comments"));
  await capture(page, "post-detail-empty");
  await pressButton(page, t("back"));
  await author.api.delete(`/posts/${post.id}`);
  await pressButton(page, t("post:card.comments"));
  await capture(page, "post-detail-unavailable");
});

scene("search", async ({ openApp, capture, t }) => {
  const page = await openApp(await getDemoMember());
  const input = page.getByRole("searchbox");
  await openTab(page, t("navigation.Search"));
  await capture(page, "search-intro");
  await input.fill("で");
  await capture(page, "search-hint");
  await input.fill("でーと");
  await waitForCard(page);
  await capture(page, "search-posts");
  await openTab(page, t("search:users"));
  await page.getByText(t("search:nothingFound")).waitFor();
  await capture(page, "search-empty");
  await input.fill("ko");
  await page.getByRole("button", { name: /@koyoi_demo/ }).waitFor();
  await capture(page, "search-users");
  await pressButton(page, t("search:clearInput"));
  await capture(page, "search-recent");
});

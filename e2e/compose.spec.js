import { createMember, createUniqueName } from "./support/api";
import { drawPhoto, pickPhotos, pressPost, writeStory } from "./support/compose";
import { API_URL } from "./support/environment";
import { expect, setOffline, test } from "./support/fixtures";

async function listOwnPosts(member) {
  return (await member.api.get(`/users/${member.user.id}/posts`)).items;
}

async function addPhotos(page, sizes) {
  const files = await Promise.all(sizes.map((size) => drawPhoto(page, size)));
  await pickPhotos(page, page.getByRole("button", { name: "Add photos" }), files);
  await expect(page.getByText(`${sizes.length} of 4 photos`)).toBeVisible();
}

test("photos are posted in order, scaled to at most 2048 pixels", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await writeStory(page, createUniqueName("Story"));
  await addPhotos(page, [
    { width: 2560, height: 320 },
    { width: 300, height: 400 },
  ]);

  await pressPost(page);

  await expect(page.getByRole("button", { name: "Photo 2 of 2" })).toBeVisible();
  const [{ images }] = await listOwnPosts(member);
  expect(images).toMatchObject([
    { width: 2048, height: 256 },
    { width: 300, height: 400 },
  ]);
});

test("an anonymous story queued offline survives a reload with its photo, and is posted once", async ({ openApp }) => {
  const member = await createMember();
  const body = createUniqueName("Story");
  const page = await openApp(member);
  await writeStory(page, body);
  await addPhotos(page, [{ width: 400, height: 300 }]);
  await page.getByRole("switch", { name: "Post without my name" }).click();
  await setOffline(page, true);
  await pressPost(page);
  await expect(page.getByRole("button", { name: "Will post when online" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("button", { name: "Will post when online" })).toContainText(body);
  await setOffline(page, false);

  await expect(page.getByText("Your story is posted")).toBeVisible();
  expect(await listOwnPosts(member)).toMatchObject([{ body, is_anonymous: true, images: [{ width: 400 }] }]);
});

test("a story whose response was lost, then switched to anonymous, leaves no named post", async ({ openApp }) => {
  const member = await createMember();
  const body = createUniqueName("Story");
  const page = await openApp(member);
  await writeStory(page, body);
  await addPhotos(page, [{ width: 400, height: 300 }]);
  const loseResponse = async (route) => {
    await route.fetch();
    await setOffline(page, true);
    await route.abort();
  };
  await page.route(`${API_URL}/posts`, loseResponse, { times: 1 });
  await pressPost(page);

  await page.getByRole("button", { name: "Will post when online" }).click();
  expect(await listOwnPosts(member)).toMatchObject([{ is_anonymous: false }]);
  await page.getByRole("switch", { name: "Post without my name" }).click();
  await pressPost(page);
  await setOffline(page, false);

  await expect.poll(() => listOwnPosts(member)).toMatchObject([{ body, is_anonymous: true, images: [{ width: 400 }] }]);
});

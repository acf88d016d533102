import { createMember } from "./support/api";
import { drawPhoto, pickPhotos } from "./support/compose";
import { expect, test } from "./support/fixtures";

test("an edited name and avatar are saved and shown on the member's posts", async ({ openApp }) => {
  const member = await createMember();
  await member.createPost();
  const page = await openApp(member);
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Edit profile" }).click();
  await pickPhotos(page, page.getByRole("button", { name: "Add a photo" }), [await drawPhoto(page)]);
  await page.getByRole("textbox", { name: "Display name" }).fill("こはる");

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("article")).toContainText("こはる");
  expect((await member.api.get("/me")).avatar_url).toMatch(/^\/media\//);
});

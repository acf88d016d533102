import { readFile } from "node:fs/promises";

import { createMember } from "../support/api";
import { expect, test } from "../support/fixtures";
import { findPostCard } from "../support/posts";

test("10. Share: with the handle off, the shared image has the body and no handle", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const post = await author.createPost();
  const page = await openApp(reader);
  const card = await findPostCard(page, post.body);

  const postResponse = page.waitForResponse(`**/posts/${post.id}`);
  await card.getByRole("button", { name: "Share" }).click();
  await postResponse;
  const preview = page.getByRole("figure", { name: "Image preview" });
  await expect(preview).toHaveText(`Other${post.body}koyoi`);

  // The browser's stand-in for the system share sheet downloads the file that it is given.
  const download = page.waitForEvent("download");
  await page.getByRole("dialog").getByRole("button", { name: "Share" }).click();
  const image = await readFile(await (await download).path());
  expect(image.toString("ascii", 1, 4)).toBe("PNG");
});

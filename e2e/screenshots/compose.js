import { createMember } from "../support/api";
import { drawPhoto, pickPhotos } from "../support/compose";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests } from "../support/scenes";

const BODIES = {
  en: "We've been together six months and nobody at work knows. Ask me anything",
  ja: "付き合って半年、職場の誰にも気づかれていません。なんでも聞いてください",
};

async function openCompose({ openApp, t }) {
  const page = await openApp(await createMember());
  await page.getByRole("button", { name: t("navigation.Compose") }).click();
  return {
    page,
    bodyInput: page.getByRole("textbox", { name: t("compose:bodyLabel") }),
    postButton: page.getByRole("button", { name: t("compose:post"), exact: true }),
    selectCategory: () => page.getByRole("radio", { name: t("categories.secret") }).click(),
  };
}

scene("compose", async ({ openApp, capture, t, locale }) => {
  const { page, bodyInput, postButton, selectCategory } = await openCompose({ openApp, t });
  await capture(page, "compose-empty");
  await postButton.click();
  await capture(page, "compose-invalid");

  await selectCategory();
  await page.getByRole("radio", { name: t("compose:backgrounds.names.dusk") }).click();
  await bodyInput.fill(`${BODIES[locale]} 090-0000-0000`);
  await capture(page, "compose-pii");

  await bodyInput.fill(`${BODIES[locale]} `.repeat(60));
  await postButton.click();
  await capture(page, "compose-too-long");

  await bodyInput.fill(BODIES[locale]);
  await page.getByRole("radio", { name: t("compose:backgrounds.names.blush") }).click();
  await page.getByRole("switch", { name: t("compose:anonymous.title") }).click();
  const files = await Promise.all([200, 250, 300].map((hue) => drawPhoto(page, { hue })));
  await pickPhotos(page, page.getByRole("button", { name: t("compose:photos.add") }), files);
  await page.getByRole("button", { name: t("compose:photos.remove", { position: 3 }) }).waitFor();
  await capture(page, "compose-photos");

  await failRequests(page, "/posts", { status: 429, code: "daily_limit_reached" });
  await postButton.click();
  await page.getByText(t("errors:daily_limit_reached")).waitFor();
  await capture(page, "compose-refused");

  await stallRequests(page, "/media");
  await postButton.click();
  await capture(page, "compose-uploading");
});

scene("outbox", async ({ openApp, capture, t, locale }) => {
  const { page, bodyInput, postButton, selectCategory } = await openCompose({ openApp, t });
  await selectCategory();
  await bodyInput.fill(BODIES[locale]);
  await setOffline(page, true);
  await postButton.click();
  await capture(page, "outbox-offline");

  await failRequests(page, "/posts", { status: 403, code: "premium_required" });
  await setOffline(page, false);
  const refusedCard = page.getByRole("button", { name: t("compose:outbox.refused") });
  await refusedCard.waitFor();
  await capture(page, "outbox-refused");

  await refusedCard.click();
  await capture(page, "compose-queued");
  await page.getByRole("button", { name: t("compose:discard.label") }).click();
  await capture(page, "compose-discard");
});

scene("edit story", async ({ openApp, capture, t, locale }) => {
  const member = await createMember();
  await member.createPost({ body: BODIES[locale], category: "secret", background_id: "ocean", is_anonymous: true });
  const page = await openApp(member);
  await page.getByRole("tab", { name: t("navigation.Profile") }).click();
  await page.getByRole("button", { name: t("post:card.menu") }).click();
  await page.getByRole("button", { name: t("post:menu.edit") }).click();
  await capture(page, "compose-edit");
});

scene("compose photos denied", async ({ openApp, capture, t }) => {
  const { page } = await openCompose({ openApp, t });
  await page.evaluate(() => localStorage.setItem("dev:photoPermission", "denied"));
  await page.getByRole("button", { name: t("compose:photos.add") }).click();
  await capture(page, "compose-photos-denied");
});

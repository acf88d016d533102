import { createMember } from "../support/api";
import { failRequests, scene, stallRequests } from "../support/scenes";

const STORE_PATH = "/dev/store/purchases";

async function openPremium({ openApp, t }, beforeLoad) {
  const page = await openApp(await createMember(), { beforeLoad });
  await page.getByRole("button", { name: t("navigation.Compose") }).click();
  await page.getByRole("radio", { name: t("compose:backgrounds.names.starlight") }).click();
  return page;
}

scene("premium", async ({ openApp, capture, t }) => {
  const page = await openPremium({ openApp, t });
  const purchaseButton = page.getByRole("button", { name: t("premium:purchase") });
  const restoreButton = page.getByRole("button", { name: t("premium:restore") });
  const selectNextOutcome = () => page.getByRole("button", { name: "Fake store" }).click();
  await capture(page, "premium");

  await restoreButton.click();
  await capture(page, "premium-nothing-to-restore");

  await failRequests(page, "/purchases", { status: 409, code: "purchase_already_bound" });
  await purchaseButton.click();
  await capture(page, "premium-refused");

  for (const name of ["failed", "cancelled", "purchasing", "pending"]) {
    await selectNextOutcome();
    await purchaseButton.click();
    await capture(page, `premium-${name}`);
  }

  await page.unrouteAll();
  await page.getByText(t("premium:active.headline")).waitFor();
  await capture(page, "premium-active");
});

scene("premium without a store", async ({ openApp, capture, t }) => {
  const page = await openPremium({ openApp, t }, (newPage) => failRequests(newPage, STORE_PATH));
  await capture(page, "premium-unavailable");

  await stallRequests(page, STORE_PATH);
  await page.getByRole("button", { name: t("retry") }).click();
  await capture(page, "premium-loading");
});

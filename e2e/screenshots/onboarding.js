import { createUniqueName, getMailedCode } from "../support/api";
import { setOffline } from "../support/fixtures";
import { scene } from "../support/scenes";

scene("onboarding", async ({ openApp, capture, t }) => {
  const page = await openApp();
  const email = `${createUniqueName("hana")}@example.com`;
  const getButton = (key) => page.getByRole("button", { name: t(key), exact: true });
  const getField = (key) => page.getByRole("textbox", { name: t(key), exact: true });

  await getButton("onboarding:welcome.email").click();
  await capture(page, "welcome-age-required");
  await page.getByRole("checkbox").click();
  await capture(page, "welcome");

  await getButton("onboarding:welcome.email").click();
  await getField("onboarding:email.label").fill(email);
  await capture(page, "sign-in-email");
  await setOffline(page, true);
  await getButton("onboarding:email.submit").click();
  await capture(page, "sign-in-email-offline");
  await setOffline(page, false);
  await getButton("retry").click();

  await getField("onboarding:code.label").waitFor();
  await capture(page, "sign-in-code");
  const code = await getMailedCode(email);
  await getField("onboarding:code.label").fill(code === "000000" ? "111111" : "000000");
  await page.getByText(t("errors:invalid_code")).waitFor();
  await capture(page, "sign-in-code-refused");
  await getField("onboarding:code.label").fill(code);

  await getField("onboarding:profile.handle").fill("koyoi_demo");
  await page.getByText(t("errors:handle_taken")).waitFor();
  await capture(page, "create-profile-taken");
  await getField("onboarding:profile.handle").fill("hana_22");
  await getField("onboarding:profile.displayName").fill("Hana");
  await page.getByRole("checkbox", { name: t("categories.one_sided") }).click();
  await page.getByRole("checkbox", { name: t("categories.oshi") }).click();
  await capture(page, "create-profile");
});

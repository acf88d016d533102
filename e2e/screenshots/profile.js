import { createMember, getDemoMember } from "../support/api";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests, stubRequests } from "../support/scenes";

const LONG_PROFILES = {
  en: { display_name: "Wilhelmina of the Willow Woods", bio: "Hopelessly fond of someone in my seminar. ".repeat(3) },
  ja: {
    display_name: "放課後の図書室でいつも窓際に座っている人に片思い中の大学生",
    bio: "ゼミの先輩に片思い中です。".repeat(9),
  },
};

async function openOwnProfile({ openApp, t }, member) {
  const page = await openApp(member);
  await page.getByRole("tab", { name: t("navigation.Profile") }).click();
  return page;
}

/** Returns a device whose member follows an author with the longest name. */
async function openFollowedAuthor({ openApp, t, locale }) {
  const [member, author] = await Promise.all([createMember(), createMember()]);
  const { display_name: name } = await author.api.patch("/me", LONG_PROFILES[locale]);
  await author.createPost({ body: LONG_PROFILES[locale].bio, category: "one_sided", background_id: "mint" });
  await member.api.put(`/users/${author.user.id}/follow`);
  const page = await openApp(member);
  return {
    page,
    member,
    userPath: `/users/${author.user.id}`,
    openProfile: () => page.getByRole("link", { name: t("post:card.openProfile", { name }) }).click(),
    goBack: () => page.getByRole("button", { name: t("back") }).click(),
  };
}

scene("own profile", async ({ openApp, capture, t }) => {
  const page = await openOwnProfile({ openApp, t }, await getDemoMember());
  await page.getByRole("article").first().waitFor();
  await capture(page, "profile");
  await setOffline(page, true);
  await capture(page, "profile-offline");
  await setOffline(page, false);
  await page
    .getByRole("article")
    .nth(1)
    .evaluate((article) => article.scrollIntoView());
  await capture(page, "profile-scrolled");

  await page.getByRole("button", { name: t("profile:editProfile") }).click();
  await capture(page, "edit-profile");
  await page.getByRole("textbox", { name: t("profile:edit.displayName") }).fill("");
  await page.getByRole("textbox", { name: t("profile:edit.bio") }).fill("LINE ID: hana_0214");
  await page.getByRole("button", { name: t("save") }).click();
  await page.getByRole("switch").scrollIntoViewIfNeeded();
  await capture(page, "edit-profile-invalid");
});

scene("empty profile", async ({ openApp, capture, t }) => {
  const page = await openOwnProfile({ openApp, t }, await createMember());
  await capture(page, "profile-empty");
  await page.getByRole("button", { name: t("profile:settings") }).click();
  await page.getByRole("button", { name: t("profile:mute.listTitle") }).click();
  await capture(page, "mute-list-empty");
});

scene("member profile", async ({ openApp, capture, t, locale }) => {
  const { page, member, userPath, openProfile, goBack } = await openFollowedAuthor({ openApp, t, locale });
  const user = await member.api.get(userPath);
  await stubRequests(page, userPath, { ...user, follower_count: 48_215, following_count: 12_096 });
  await openProfile();
  await capture(page, "member-profile");
  await page.unrouteAll();

  await page.getByRole("button", { name: t("profile:menu") }).click();
  await capture(page, "member-profile-menu");
  await page.getByRole("button", { name: t("profile:mute.action") }).click();
  await capture(page, "member-profile-mute");
  await page.getByRole("button", { name: t("profile:mute.action") }).click();
  await capture(page, "member-profile-muted");

  await goBack();
  await page.getByRole("tab", { name: t("navigation.Profile") }).click();
  await page.getByRole("button", { name: t("profile:settings") }).click();
  await page.getByRole("button", { name: t("profile:mute.listTitle") }).click();
  await capture(page, "mute-list");
});

scene("member profile states", async ({ openApp, capture, t, locale }) => {
  const { page, userPath, openProfile, goBack } = await openFollowedAuthor({ openApp, t, locale });
  await failRequests(page, userPath);
  await failRequests(page, `${userPath}/posts`);
  await openProfile();
  await capture(page, "member-profile-error");
  await goBack();

  await failRequests(page, userPath, { status: 404, code: "not_found" });
  await openProfile();
  await capture(page, "member-profile-unavailable");
  await goBack();

  await stallRequests(page, userPath);
  await stallRequests(page, `${userPath}/posts`);
  await openProfile();
  await capture(page, "member-profile-loading");
});

import { createApiClient, createUniqueName, getMailedCode, toMember } from "./api";

export function createUniqueEmail() {
  return `${createUniqueName()}@example.com`;
}

/** Creates a member through the public sign-in routes, so that they can sign in again with `email`. */
export async function createMemberWithEmail() {
  const email = createUniqueEmail();
  await createApiClient().post("/auth/start", { email });
  const { token } = await createApiClient().post("/auth/verify", { email, code: await getMailedCode(email) });
  const profile = { handle: createUniqueName(), display_name: "Hana", age_confirmed: true };
  return { email, ...toMember({ token, user: await createApiClient(token).post("/me", profile) }) };
}

/** Goes from the welcome screen through entering the mailed code. */
export async function signInWithEmail(page, email) {
  await page.getByRole("checkbox", { name: "I am 17 or older" }).click();
  await page.getByRole("button", { name: "Continue with email" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();

  const codeField = page.getByRole("textbox", { name: "6-digit code" });
  await codeField.waitFor();
  await codeField.fill(await getMailedCode(email));
}

export async function openSettings(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
}

/** Signs out from Settings, whether or not something is unsent. */
export async function signOut(page) {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /sign out/i })
    .click();
  await page.getByRole("button", { name: "Continue with email" }).waitFor();
}

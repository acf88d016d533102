import { openSettings, signOut } from "./support/account";
import { createMember } from "./support/api";
import { expect, test } from "./support/fixtures";

const AUTHENTICATOR_OPTIONS = {
  protocol: "ctap2",
  transport: "internal",
  hasResidentKey: true,
  hasUserVerification: true,
  isUserVerified: true,
  automaticPresenceSimulation: true,
  // A synced passkey sets both flags, and sign-in fails when the server has not stored them.
  defaultBackupEligibility: true,
  defaultBackupState: true,
};

/** Presses the app's button, and gives the hosted page that opens an authenticator of its own. */
async function openHostedPage(page, buttonName) {
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: buttonName }).click();
  const popup = await popupPromise;

  const session = await page.context().newCDPSession(popup);
  await session.send("WebAuthn.enable");
  const { authenticatorId } = await session.send("WebAuthn.addVirtualAuthenticator", {
    options: AUTHENTICATOR_OPTIONS,
  });
  return { popup, session, authenticatorId };
}

/** Resolves to the new credential, private key included. */
async function registerPasskey(page) {
  await openSettings(page);
  await page.getByRole("button", { name: "Passkeys" }).click();
  const { popup, session } = await openHostedPage(page, "Add a passkey");

  const credentialEvent = new Promise((resolve) => session.once("WebAuthn.credentialAdded", resolve));
  await popup.getByRole("button", { name: "Create passkey" }).click();
  await expect(page.getByText("Synced passkey")).toBeVisible();
  return (await credentialEvent).credential;
}

async function signInWithPasskey(page, credential) {
  await page.getByRole("checkbox", { name: "I am 17 or older" }).click();
  const { popup, session, authenticatorId } = await openHostedPage(page, "Use a passkey");
  await session.send("WebAuthn.addCredential", { authenticatorId, credential });
  await popup.getByRole("button", { name: "Sign in with passkey" }).click();
  return popup;
}

test("a synced passkey signs the member in on another device", async ({ openApp }) => {
  const member = await createMember();
  const credential = await registerPasskey(await openApp(member));
  const page = await openApp();

  await signInWithPasskey(page, credential);

  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText(`@${member.user.handle}`).first()).toBeVisible();
});

test("a removed passkey no longer signs in", async ({ openApp }) => {
  const page = await openApp(await createMember());
  const credential = await registerPasskey(page);
  await page.getByRole("button", { name: /^Remove the passkey/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await signOut(page);

  const popup = await signInWithPasskey(page, credential);

  await expect(popup.getByRole("alert")).toHaveText(/passkey/);
});

test("cancelling the hosted page returns to the welcome screen without an error", async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole("checkbox", { name: "I am 17 or older" }).click();
  const { popup } = await openHostedPage(page, "Use a passkey");

  await popup.getByRole("link", { name: "Cancel" }).click();

  await expect(page.getByRole("button", { name: "Use a passkey" })).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

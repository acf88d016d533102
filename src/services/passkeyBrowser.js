import { AuthRequest, makeRedirectUri } from "expo-auth-session";

export const passkeyBrowser = {
  /**
   * Opens the server's passkey page with a PKCE challenge. Resolves to null when the member cancels.
   * @param {Record<string, string>} extraParams Further query parameters of the page.
   * @returns {Promise<import("../api/generated/types").PasskeyCodeExchange | null>}
   */
  async authorize(authorizationEndpoint, extraParams) {
    const redirectUri = makeRedirectUri({ native: "koyoi://passkey" });
    const request = new AuthRequest({ clientId: "koyoi", redirectUri, extraParams });
    // An ephemeral session shares no history or cookies with the member's browser.
    const result = await request.promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true });

    if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
    if (result.type !== "success") return null;
    return { code: result.params.code, code_verifier: request.codeVerifier, redirect_uri: redirectUri };
  },
};

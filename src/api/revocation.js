// Signing out takes effect on the device at once, offline too. The token waits here until the server has revoked it,
// which also stops its pushes.

const QUEUED_TOKEN_KEY = "tokenToRevoke";

export function queueTokenRevocation({ secureStore }, token) {
  return secureStore.setItemAsync(QUEUED_TOKEN_KEY, token);
}

export async function revokeQueuedToken({ apiUrl, fetch, secureStore }) {
  const token = await secureStore.getItemAsync(QUEUED_TOKEN_KEY);
  if (!token) return;

  const request = { method: "POST", headers: { Authorization: `Bearer ${token}` } };
  const isRevoked = await fetch(`${apiUrl}/auth/sign-out`, request).then(
    ({ status }) => status === 204 || status === 401,
    () => false,
  );
  if (isRevoked) await secureStore.deleteItemAsync(QUEUED_TOKEN_KEY);
}

import { randomBytes, randomUUID } from "node:crypto";

import { API_URL } from "./environment";

/** All tests share one server, so each makes its own handles, addresses and texts. */
export function createUniqueName(prefix = "member") {
  return `${prefix}_${randomBytes(4).toString("hex")}`;
}

/** `send` resolves to `{status, body}`. The other methods resolve to the body, and throw on a refusal. */
export function createApiClient(token) {
  async function send(method, path, body) {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { "Content-Type": "application/json" }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  }

  const requireSuccess = (method) => async (path, requestBody) => {
    const { status, body } = await send(method, path, requestBody);
    if (status >= 400) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return {
    send,
    get: requireSuccess("GET"),
    post: requireSuccess("POST"),
    put: requireSuccess("PUT"),
    patch: requireSuccess("PATCH"),
    delete: requireSuccess("DELETE"),
  };
}

/** Wraps the server's `{token, user}` with that member's API client. */
export function toMember({ token, user }) {
  const api = createApiClient(token);
  const createPost = (fields) =>
    api.post("/posts", { id: randomUUID(), category: "other", body: createUniqueName("Story"), ...fields });
  return { token, user, api, createPost };
}

/** Starts a session for a new member, or for the existing one with `handle`. */
export async function createMember({ handle = createUniqueName(), role } = {}) {
  return toMember(await createApiClient().post("/dev/sessions", { handle, role }));
}

/** The seeded member with follows, notifications and a calendar. Tests share it, so none may change its data. */
export function getDemoMember() {
  return createMember({ handle: "koyoi_demo" });
}

export async function getMailedCode(email) {
  const { code } = await createApiClient().get(`/dev/mail?email=${encodeURIComponent(email)}`);
  return code;
}

import { randomUUID } from "node:crypto";

import { buildAuthor } from "./builders";

/** @returns {import("../src/api/generated/types").Comment} */
export function buildComment(fields) {
  return {
    id: randomUUID(),
    post_id: randomUUID(),
    author: buildAuthor(),
    body: "Send exactly what you wrote here.",
    state: "visible",
    is_post_author: false,
    is_own: false,
    created_at: "2027-01-01T13:00:00Z",
    ...fields,
  };
}

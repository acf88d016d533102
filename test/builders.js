import { randomUUID } from "node:crypto";

const CREATED_AT = "2027-01-01T12:00:00Z";

/** @returns {import("../src/api/generated/types").Author} */
export function buildAuthor(fields) {
  return {
    id: randomUUID(),
    handle: "maple_leaf",
    display_name: "Maple",
    avatar_url: null,
    show_handle_on_share: false,
    ...fields,
  };
}

/** @returns {import("../src/api/generated/types").Me} */
export function buildMe(fields) {
  return {
    ...buildAuthor({ handle: "hana_22", display_name: "Hana" }),
    bio: "",
    follower_count: 0,
    following_count: 0,
    interests: [],
    role: "member",
    created_at: CREATED_AT,
    ...fields,
  };
}

/** @returns {import("../src/api/generated/types").Post} */
export function buildPost(fields) {
  return {
    id: randomUUID(),
    author: buildAuthor(),
    category: "one_sided",
    body: "He remembered my coffee order.",
    image_urls: [],
    images: [],
    background_id: "plain",
    event_id: null,
    event_title: null,
    allow_comments: true,
    like_count: 0,
    comment_count: 0,
    state: "visible",
    is_anonymous: false,
    is_liked: false,
    is_own: false,
    created_at: CREATED_AT,
    edited_at: null,
    ...fields,
  };
}

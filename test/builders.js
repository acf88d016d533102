import { randomUUID } from "node:crypto";

import { addDays } from "date-fns/addDays";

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

/** @returns {import("../src/api/generated/types").Event} */
export function buildEvent(fields) {
  return {
    id: randomUUID(),
    title: "Winter confessions",
    description: "Tell us what you finally said.",
    banner_url: null,
    hashtag: "WinterConfessions",
    category: "one_sided",
    status: "active",
    starts_at: addDays(new Date(), -1).toISOString(),
    ends_at: addDays(new Date(), 6).toISOString(),
    ...fields,
  };
}

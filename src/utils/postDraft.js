import { z } from "zod/v3";

import { normalizeText } from "./graphemes";
import { postBodySchema } from "./schemas";

/**
 * @typedef {{path: string} | {url: string, thumbnailUrl: string}} DraftPhoto A local file, or a published image.
 *
 * @typedef {object} PostDraft The values of the Compose form.
 * @property {import("../api/generated/types").Category | null} category
 * @property {string} body
 * @property {DraftPhoto[]} photos
 * @property {string} backgroundId
 * @property {string | null} eventId
 * @property {boolean} allowComments
 * @property {boolean} isAnonymous
 */

export const MAX_PHOTO_COUNT = 4;

/** @type {PostDraft} */
export const EMPTY_DRAFT = {
  category: null,
  body: "",
  photos: [],
  backgroundId: "plain",
  eventId: null,
  allowComments: true,
  isAnonymous: false,
};

export const postDraftSchema = z
  .object({ category: z.string({ message: "compose:categoryRequired" }), body: postBodySchema })
  .passthrough();

/** Whether the draft holds anything that the member would miss. */
export function hasContent(draft) {
  return normalizeText(draft.body) !== "" || draft.photos.length > 0;
}

export function getPhotoPaths(draft) {
  return draft.photos.flatMap((photo) => photo.path ?? []);
}

/** @returns {PostDraft} */
export function convertPostToDraft(post) {
  return {
    category: post.category,
    body: post.body,
    photos: post.images.map((image) => ({ url: image.url, thumbnailUrl: image.thumbnail_url })),
    backgroundId: post.background_id,
    eventId: post.event_id,
    allowComments: post.allow_comments,
    isAnonymous: post.is_anonymous,
  };
}

/**
 * @param {PostDraft} draft
 * @param {Record<string, string>} imageUrlsByPath The upload of each local photo.
 * @returns {import("../api/generated/types").PostUpdate}
 */
export function buildPostFields(draft, imageUrlsByPath) {
  return {
    category: draft.category,
    body: normalizeText(draft.body),
    image_urls: draft.photos.map((photo) => photo.url ?? imageUrlsByPath[photo.path]),
    background_id: draft.backgroundId,
    event_id: draft.eventId,
    allow_comments: draft.allowComments,
  };
}

/** Returns those of `fields` whose value differs from the one in `post`. */
export function pickChangedFields(post, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => JSON.stringify(post[name]) !== JSON.stringify(value)),
  );
}

// The rules of every text field. Each schema outputs the text that is sent to the server,
// and each error message is an i18n key.
import { z } from "zod/v3";
import { countGraphemes, normalizeText } from "./graphemes";

/** Maximum lengths, in grapheme clusters. */
export const TEXT_LIMITS = {
  postBody: 2000,
  comment: 500,
  displayName: 30,
  bio: 160,
  entryTitle: 60,
  entryNote: 2000,
  eventTitle: 60,
  eventDescription: 1000,
  eventHashtag: 30,
  searchQuery: 100,
};

// One grapheme cluster can hold any number of combining marks, so the server caps bytes too.
const MAX_BYTES_PER_GRAPHEME = 32;
const MIN_SEARCH_QUERY_LENGTH = 2;

function isWithinLimit(text, limit) {
  const byteCount = new TextEncoder().encode(text).length;
  return byteCount <= limit * MAX_BYTES_PER_GRAPHEME && countGraphemes(text) <= limit;
}

function createOptionalTextSchema(limit) {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => isWithinLimit(text, limit), "validation:tooLong")
    .refine((text) => !text.includes("\0"), "validation:unsupportedCharacter");
}

function createRequiredTextSchema(limit) {
  return createOptionalTextSchema(limit).refine((text) => text !== "", "validation:required");
}

// NFKC maps full-width letters and digits to ASCII.
const identifierSchema = z.string().transform((text) => text.normalize("NFKC").trim());

export const emailSchema = identifierSchema.pipe(
  z.string().toLowerCase().max(254, "validation:email").email("validation:email"),
);
export const signInCodeSchema = identifierSchema.pipe(z.string().regex(/^\d{6}$/, "validation:code"));
export const handleSchema = identifierSchema.pipe(z.string().regex(/^\w{3,20}$/, "validation:handle"));

export const displayNameSchema = createRequiredTextSchema(TEXT_LIMITS.displayName);
export const bioSchema = createOptionalTextSchema(TEXT_LIMITS.bio);
export const postBodySchema = createRequiredTextSchema(TEXT_LIMITS.postBody);
export const commentBodySchema = createRequiredTextSchema(TEXT_LIMITS.comment);
export const entryTitleSchema = createRequiredTextSchema(TEXT_LIMITS.entryTitle);
export const entryNoteSchema = createOptionalTextSchema(TEXT_LIMITS.entryNote);
export const eventTitleSchema = createRequiredTextSchema(TEXT_LIMITS.eventTitle);
export const eventDescriptionSchema = createOptionalTextSchema(TEXT_LIMITS.eventDescription);

export const eventHashtagSchema = z
  .string()
  .transform((text) => text.trim().replace(/^[#＃]/, ""))
  .refine((text) => !/\s/.test(text), "validation:hashtag")
  .pipe(createRequiredTextSchema(TEXT_LIMITS.eventHashtag));

export const searchQuerySchema = createOptionalTextSchema(TEXT_LIMITS.searchQuery).refine(
  (text) => countGraphemes(text) >= MIN_SEARCH_QUERY_LENGTH,
  "validation:tooShort",
);

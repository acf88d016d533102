import {
  bioSchema,
  commentBodySchema,
  emailSchema,
  eventHashtagSchema,
  handleSchema,
  postBodySchema,
  searchQuerySchema,
  signInCodeSchema,
} from "./schemas";

function getErrorKey(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test("a comment of 500 emoji is accepted", () => {
  expect(commentBodySchema.parse("❤️‍🔥".repeat(500))).toBe("❤️‍🔥".repeat(500));
});

test("a comment of 501 emoji is refused", () => {
  expect(getErrorKey(commentBodySchema, "❤️‍🔥".repeat(501))).toBe("validation:tooLong");
});

test("one cluster above the byte cap is refused", () => {
  expect(getErrorKey(bioSchema, `a${"\u0301".repeat(16 * 160)}`)).toBe("validation:tooLong");
});

test("a body of whitespace is refused", () => {
  expect(getErrorKey(postBodySchema, " \u3000\r\n")).toBe("validation:required");
});

test("a body with NUL is refused", () => {
  expect(getErrorKey(postBodySchema, "a\0b")).toBe("validation:unsupportedCharacter");
});

test("a body keeps its width and inner spacing", () => {
  expect(postBodySchema.parse(" ＡＢ  ﾃﾞｰﾄ\r\nc ")).toBe("ＡＢ  ﾃﾞｰﾄ\nc");
});

test("an empty bio is accepted", () => {
  expect(bioSchema.parse("")).toBe("");
});

test("a full-width sign-in code becomes ASCII", () => {
  expect(signInCodeSchema.parse("０４２７１９")).toBe("042719");
});

test("an email address is trimmed, narrowed and lowercased", () => {
  expect(emailSchema.parse("Hana＠Example.com ")).toBe("hana@example.com");
});

test("an email address with a display name is refused", () => {
  expect(getErrorKey(emailSchema, "Hana <hana@example.com>")).toBe("validation:email");
});

test("a full-width handle becomes ASCII", () => {
  expect(handleSchema.parse("ｈａｎａ＿２２")).toBe("hana_22");
});

test.each(["ab", "a".repeat(21), "はなはな", "hana 22"])("the handle %j is refused", (handle) => {
  expect(getErrorKey(handleSchema, handle)).toBe("validation:handle");
});

test("a hashtag loses its leading number sign", () => {
  expect(eventHashtagSchema.parse("＃冬の告白")).toBe("冬の告白");
});

test("a hashtag with a space is refused", () => {
  expect(getErrorKey(eventHashtagSchema, "winter love")).toBe("validation:hashtag");
});

test("a search query of one character is refused", () => {
  expect(getErrorKey(searchQuerySchema, " 恋 ")).toBe("validation:tooShort");
});

// Patterns run on text whose full-width characters are folded to ASCII. Every quantifier is
// bounded, so a scan is linear in the text's length. Where a pattern has a capture group, the
// group ends the match and is the part to remove; the rest is context.

function compilePattern(source, flags = "gi") {
  return new RegExp(source, flags);
}

const raw = String.raw;

const NUMBER_START = raw`(?<![\w¥￥$€£#+/-]|\d[.,:]|[¥￥$€£] )`;
const UNIT = raw`円|万|えん|ドル|歳|才|年|時|分|秒|回|人|個|件|文字|字|歩|点|キロ|%|(?:yen|jpy|usd|dollars?|bucks|euros?|pounds|won|k|km|m|kcal|calories|miles|steps|words|times|people|followers|likes|am|pm|hrs?|hours)\b`;
const NUMBER_END = raw`(?![\w/]|[.,:-]\d)`;
const NO_UNIT = raw`(?! ?(?:${UNIT}))`;
const DIGIT_SEPARATOR = raw`(?:[ ./・の-]| - | ?\(|\)[ -]?)?`;

function compileNumberPattern(source) {
  return compilePattern(`${NUMBER_START}(?:${source})${NUMBER_END}`);
}

function hasNationalDigitCount(value) {
  return [10, 11].includes(value.replace(/\D/g, "").length);
}

const PHONE_RULES = [
  { pattern: compileNumberPattern(raw`\+[1-9](?:[ ().-]{0,2}\d){6,11}\d\d|\+[1-9]\d \d(?: \d\d){4}`) },
  {
    pattern: compileNumberPattern(raw`\(?0[1-9]\d{0,3}${DIGIT_SEPARATOR}\d{1,4}${DIGIT_SEPARATOR}\d{3,4}`),
    isValid: hasNationalDigitCount,
  },
  { pattern: compileNumberPattern(raw`(?:1[ .-])?\(?[2-9]\d\d\)?[ .-]?\d{3}[ .-]?\d{4}${NO_UNIT}`) },
  { pattern: compilePattern(raw`\b(?:call|text|phone|number)\D{1,12}(\d{3}-\d{4})${NUMBER_END}`) },
];

const MAILBOX = raw`(?<![\w.+-])\w[\w.+-]{0,63}`;
const DISGUISED_AT = raw`(?: at | ?(?:[(\[]at[)\]]|[@★☆●]|(?:あっと|アット)(?:マーク)?) ?)`;
const DISGUISED_DOT = raw`(?:\.| dot | ?(?:[(\[]dot[)\]]|どっと|ドット) ?)`;
const MAIL_PROVIDER = "gmail|yahoo|icloud|outlook|hotmail|docomo|ezweb|softbank|proton";

const EMAIL_RULES = [
  { pattern: compilePattern(raw`${MAILBOX}(?:@| ?[(\[]at[)\]] ?)(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,24}\b`) },
  {
    pattern: compilePattern(
      raw`${MAILBOX}${DISGUISED_AT}(?:${MAIL_PROVIDER})(?:${DISGUISED_DOT}(?:com|co|ne|jp|me|uk)\b){1,2}`,
    ),
  },
];

// A URL's last character is not punctuation, which belongs to the sentence.
const URL_TAIL = raw`[\w.~:/?#@!&+,;=%-]{0,2000}[\w/=#-]`;
const HOST = raw`(?<![\w@-])(?:[a-z\d-]{1,63}\.){1,4}`;

const LINK_RULES = [
  { pattern: compilePattern(raw`(?:h?ttps?://|\bwww\.(?=[a-z\d-]{1,63}\.))${URL_TAIL}`) },
  { pattern: compilePattern(raw`${HOST}(?:com|net|org|jp|io|co\.uk)\b(?:/${URL_TAIL})?`) },
  // Other top-level domains are also words ("love.me"), so they count only with a path.
  { pattern: compilePattern(raw`${HOST}(?:me|co|ly|ee|gg|be|to|tv|app|link|bio|site|blog|info|page|xyz)/${URL_TAIL}`) },
];

const US_STATE = "A[KLRZ]|C[AOT]|D[CE]|FL|GA|I[AL]|K[SY]|LA|M[ADINOST]|N[CDEHJMVY]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]";

const POSTAL_CODE_RULES = [
  { pattern: compilePattern(raw`〒 ?\d{3}[ -]?\d{4}`) },
  {
    pattern: compilePattern(
      raw`(?:郵便番号|\bzip|\bpost(?:al)? ?code)\D{0,10}(\d{3}[ -]?\d{4}|\d{5}(?:-\d{4})?|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})\b`,
    ),
  },
  // Two round numbers, as in "800-1000", are a range.
  { pattern: compileNumberPattern(raw`(?!\d\d0-[1-9]\d\d0)(?:\d{3}|\d{5})-\d{4}${NO_UNIT}`) },
  {
    pattern: compilePattern(raw`(?:, [A-Z]{2}|\b(?:${US_STATE})) (\d{5}(?:-\d{4})?)${NUMBER_END}${NO_UNIT}`, "g"),
  },
  { pattern: /\b[A-Z]{1,2}\d[A-Z\d]? \d(?!ST|ND|RD|TH|HR)[ABD-HJLNP-UW-Z]{2}\b/g },
  { pattern: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/g },
];

const SERVICE = raw`(?:\b(?:line|instagram|insta|ig|twitter|x)(?=id|[^a-z\d]|$)|(?<![ァ-ー])(?:ライン|インスタ(?:グラム)?|ツイッター?|エックス)|らいん|いんすた|ついったー?|ﾗｲﾝ|ｲﾝｽﾀ)`;
const ID_LABEL = raw`(?:[ の]?(?:id|handle|user ?name|account|name|アカウント|アカ|垢|ユーザー名))`;
const POINTER = raw`(?: ?(?:[:=→⇒➡【「]|->?) ?)`;
const ACCOUNT_ID = raw`@?[a-z_][\w.-]{1,28}\w(?![\w@])`;
// An id that cannot be a word: it holds a digit, an underscore or an inner dot.
const NON_WORD_ID = raw`(?=@?[a-z-]{0,28}(?:[\d_]|\.\w))${ACCOUNT_ID}`;
const COMMON_WORD = raw`(?:\w{1,12}(?:ed|ing)|private|public|secret|empty|dead|gone|full|new|old|fine|quiet|silent|busy|open|home|work|school|night|noon|lunch|dinner|sorry|hello|yes|thanks|everyone)\b`;
// An id that could be a word counts only at the end of a phrase.
const WORD_ID = raw`(?!${COMMON_WORD})${ACCOUNT_ID}(?!['’]| [a-z])`;

const SOCIAL_ID_RULES = [
  {
    pattern: compilePattern(
      raw`${SERVICE}${ID_LABEL}?(?:${POINTER}|['’]s | is | at |, | |(?![でがをにの])[^ -~\n。]{1,10} ?)(${NON_WORD_ID})`,
    ),
  },
  {
    pattern: compilePattern(
      raw`(?:\b|line)id(?:${POINTER}| is |[はが]? ?)\b(${NON_WORD_ID}|\d{1,8}[a-z_][\w.-]{1,20}\w)`,
    ),
  },
  {
    pattern: compilePattern(
      raw`(?<!\b(?:bottom|the|a|his|her|this|that|one|last|first|opening|pickup|punch) )${SERVICE}${ID_LABEL}?(?:${POINTER}|は[、 「]?)(${WORD_ID})(?!,)`,
    ),
  },
  { pattern: compilePattern(raw`(?:\bmy (?!x )${SERVICE}|${SERVICE}${ID_LABEL})(?: is)? (${WORD_ID})`) },
  { pattern: compilePattern(raw`(?<![\w.])(?=@(?!${COMMON_WORD}))${ACCOUNT_ID}`) },
  // Prose has no underscores, apart from emoticons such as "T_T".
  { pattern: compilePattern(raw`(?<![\w.])[a-z][a-z\d]{1,20}_[\w.]{0,20}\w`) },
];

/** In order of precedence: of two overlapping matches, the earlier type wins. */
export const PII_RULES_BY_TYPE = {
  email: EMAIL_RULES,
  link: LINK_RULES,
  phone: PHONE_RULES,
  postalCode: POSTAL_CODE_RULES,
  socialId: SOCIAL_ID_RULES,
};

// The server stores what `foldText` and `sortKeyOf` return, so a change to either needs a migration.

// Unicode keeps these letters whole, so stripping accents alone would miss them.
const PLAIN_LETTERS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ŧ: "t",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  // Arabic and Persian keyboards type these for one another: alef, yeh, kaf and heh.
  "\u0671": "\u0627",
  "\u0649": "\u064a",
  "\u06cc": "\u064a",
  "\u06a9": "\u0643",
  "\u0629": "\u0647",
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

// As strings, these are escaped in the server's bundle, which Node then keeps in half the memory.
const SINGLE_QUOTES = new RegExp("[‘’‚‛‹›′´`ʻʼ׳]", "g");
const DOUBLE_QUOTES = new RegExp("[“”„‟«»″״「」『』]", "g");

// From the Indic scripts on, most marks are vowels, which tell words apart and so are kept.
const ACCENTS = /(?=[\p{Diacritic}\u02ff-\u08ff])\p{Mn}/gu;
const ARABIC_STRETCH = /\u0640/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const KATAKANA = /[\u30a1-\u30f6]/g;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Without the characters that take no room, such as zero-width spaces and direction marks. */
export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, "");
}

/** Unicode lists each script's digits in a row, from its zero. */
function toAsciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(code - value - 1))) value++;
  return String(value % 10);
}

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - 0x60);
}

/**
 * The form in which text is compared: without case, accents, invisible characters or stray spaces,
 * and with one kind of dash, quote and digit.
 */
export function foldText(text: string): string {
  return withoutInvisible(text)
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(ARABIC_STRETCH, "")
    .replace(UNPLAIN, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, toHiragana)
    .replace(OTHER_DIGITS, toAsciiDigit)
    .replace(/\p{Dash}/gu, "-")
    .replace(/\s+/g, " ")
    .trim();
}

/** The folded words of a search. There are none if nothing visible was typed. */
export function searchWords(typed: string): string[] {
  return [...new Set(foldText(typed).split(" "))].filter(word => word !== "");
}

/** Whether folded text holds every word, anywhere and in any order. */
export function holdsWords(folded: string, words: string[]): boolean {
  return words.every(word => folded.includes(word));
}

export function containsText(text: string, typed: string): boolean {
  return holdsWords(foldText(text), searchWords(typed));
}

/**
 * Text that sorts as people expect when compared character by character, as a database does.
 * Each number is led by its length, which puts Aisle 2 before Aisle 10.
 */
export function sortKeyOf(text: string): string {
  return foldText(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, "0") + digits
  );
}

/** The order of `sortKeyOf`. `localeCompare` would differ between the server and each device. */
export function compareText(a: string, b: string): number {
  const [first, second] = [sortKeyOf(a), sortKeyOf(b)];
  return Number(first > second) - Number(first < second);
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u202b\u202e\u2067]/;

/**
 * For a name or title inside one of the app's own lines. Without this, Arabic or Hebrew would
 * reorder the words and numbers around it, or turn the whole line right to left.
 */
export function isolated(text: string): string {
  // A left-to-right mark, and then the text between the two characters that isolate it.
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Writes 1200 as "1,200". It avoids Intl, which is slow on a handheld. */
export function inThousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 task", "1,200 tasks". */
export function pluralize(count: number, one: string, many: string = `${one}s`): string {
  return `${inThousands(count)} ${count === 1 ? one : many}`;
}

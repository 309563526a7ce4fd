// Unicode keeps these letters whole, so stripping accents alone would miss them.
const PLAIN_LETTERS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** The form in which text is searched and sorted: no case, accents, curly quotes or stray spaces. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(UNPLAIN, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

export function containsText(text: string, typed: string): boolean {
  return foldText(text).includes(foldText(typed));
}

/** "1,200". Asking Intl for it takes a slow handheld longer than drawing the tile. */
export function inThousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 task", "1,200 tasks". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${inThousands(count)} ${count === 1 ? one : many}`;
}

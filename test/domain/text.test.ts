import { describe, expect, it } from "vitest";
import { compareText, containsText } from "../../domain/text";

describe("a search", () => {
  it.each([
    ["restock freezer", "Restock aisle 4 freezer"],
    ["  cruz   MARIA ", "María de la Cruz"],
    ["احمد", "أحمد"],
    ["محمد", "مُحَمَّـــد"],
    ["علي", "علی"],
    ["שלום", "שָׁלוֹם"],
    ["οδος", "ΟΔΌΣ"],
    ["елка", "Ёлка"],
    ["nguyen duc", "Nguyễn Đức"],
    ["ismail", "İsmaıl"],
    ["जरूर", "ज़रूर"],
    ["ぱれっと", "ﾊﾟﾚｯﾄ"],
    ["SKU4471", "Count SKU\u200b44\u00ad71"],
    ["\u202aSKU4471\u202c", "ＳＫＵ４４７１"],
    ["bay 19", "Bay ١٩"],
    ["90", "९०"],
    ["a-12", "Rack A–12"],
    ["o'brien", "O´Brien"],
    ['6" «red»', "6″ “red” pipe"],
    ["\u200b", "Anything"],
  ])("for %s finds %s", (typed, text) => {
    expect(containsText(text, typed)).toBe(true);
  });

  it.each([
    ["restock chiller", "Restock aisle 4 freezer"],
    ["a.e", "Axe"],
    ["कल", "कुल"],
    ["a-12", "A12"],
  ])("for %s does not find %s", (typed, text) => {
    expect(containsText(text, typed)).toBe(false);
  });
});

it("orders names by their letters and numbers, whatever their case and accents", () => {
  const ordered = ["9", "Aisle 1", "aisle 02", "Aisle 2b", "Aisle ٣", "Aisle 10", "Émile", "Zoe"];
  expect([...ordered].reverse().sort(compareText)).toEqual(ordered);
});

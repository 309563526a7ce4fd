import { expect, test } from "vitest";
import { notionIdIn } from "../../domain/notion";

const ID = "0123abcd-4567-89ab-cdef-0123456789ab";
const BARE = ID.replaceAll("-", "");
const OTHER = "f".repeat(32);

test.each([
  ID,
  ` ${BARE.toUpperCase()}\n`,
  `https://www.notion.so/acme/${BARE}?v=${OTHER}&p=${OTHER}`,
  `notion.so/${BARE}#${OTHER}`,
  `https://app.notion.com/p/Cafe-decade-${BARE}`,
  `https://acme.notion.site/${ID}/`,
])("%s names the database", link => expect(notionIdIn(link)).toBe(ID));

test.each([
  "",
  "Tasks",
  `https://www.notion.so/acme?v=${OTHER}`,
  BARE.slice(1),
  `0${BARE}`,
  "z".repeat(32),
])("“%s” names none", text => expect(notionIdIn(text)).toBeUndefined());

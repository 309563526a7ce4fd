import { expect, test } from "vitest";
import { splitAtLinks } from "../../src/lib/links";

test.each([
  ["See https://example.test/a?b=1&c=2.", ["https://example.test/a?b=1&c=2"]],
  [
    "(HTTP://10.0.0.5:8080/lot_(88)), then\nhttp://wms/bay",
    ["http://10.0.0.5:8080/lot_(88)", "http://wms/bay"],
  ],
  ["javascript://example.test/%0Aalert(1) ftp://example.test file:///etc //example.test", []],
  ["pia@example.test, labels.zip and tel:555", []],
])("in %j only web addresses are links, and no text is lost", (text, urls) => {
  const parts = splitAtLinks(text);
  expect(parts.flatMap(part => part.url ?? [])).toEqual(urls);
  expect(parts.map(part => part.text).join("")).toBe(text);
});

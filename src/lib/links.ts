import { LinkifyIt } from "linkify-it";

export interface TextPart {
  text: string;
  /** Set if the text is an http or https address. */
  url?: string;
}

// Any other kind of link could start an app or a script that the reader did not ask for.
const WEB_SCHEMES = ["http:", "https:"];
const linkFinder = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

/** The text in order, with each web address as a part of its own. */
export function splitAtLinks(text: string): TextPart[] {
  // Finding links is slow the first time, and most text has none.
  const found = text.includes("://") ? (linkFinder.match(text) ?? []) : [];
  const parts: TextPart[] = [];
  let end = 0;
  for (const { index, lastIndex, raw } of found.filter(link => WEB_SCHEMES.includes(link.schema))) {
    // Android opens only a scheme in lower case.
    const url = raw.replace(/^\w+/, scheme => scheme.toLowerCase());
    parts.push({ text: text.slice(end, index) }, { text: raw, url });
    end = lastIndex;
  }
  return [...parts, { text: text.slice(end) }].filter(part => part.text !== "");
}

import { z } from "zod";
import { LIMITS } from "../limits";
import { withoutInvisible } from "../text";

// NUL and half a surrogate pair cannot be stored; the other control characters cannot be shown.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Slides and word processors put these on the clipboard for line breaks and their own hyphens. */
function fromClipboard(text: string): string {
  return text
    .replace(/[\v\f\u0085\u2028\u2029]/g, "\n")
    .replaceAll("\u001e", "-")
    .replaceAll("\u001f", "");
}

/** Free text, which may be empty and may have line breaks. */
export function paragraphs(label: string, longest: number): z.ZodString {
  return z
    .string(`${label} must be text`)
    .overwrite(fromClipboard)
    .trim()
    .refine(
      text => text.length <= longest || (text.length <= 2 * longest && [...text].length <= longest),
      `${label} can have at most ${longest} characters`
    )
    .refine(text => !UNSTORABLE.test(text), `${label} contains a control character, such as NUL`)
    .meta({ maxLength: longest });
}

export function required(label: string, text: z.ZodString): z.ZodString {
  return text.refine(value => withoutInvisible(value).trim() !== "", `${label} is required`);
}

/** One line of text. A pasted line break becomes a space. */
export function line(label: string, longest: number): z.ZodString {
  return paragraphs(label, longest).overwrite(text =>
    text.replace(/\s+/g, gap => (/[\r\n\t]/.test(gap) ? " " : gap))
  );
}

export const idSchema = z.guid("Must be a UUID").toLowerCase();

const NOT_A_TIME = "Must be a real date and time with its zone, such as 2027-03-01T14:00:00Z";

export const instantSchema = z
  .string(NOT_A_TIME)
  .trim()
  // ISO 8601 lets the seconds be left out, and some libraries do so when they are zero.
  .overwrite(text => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00"))
  .check(z.iso.datetime({ offset: true, error: NOT_A_TIME }))
  .refine(text => {
    // The year is checked in UTC, as the time is sent back. Text that is no date is refused above.
    const year = new Date(text).getUTCFullYear();
    return !(year < 1900 || year > 2999);
  }, "Must be between the years 1900 and 2999");

export const searchSchema = line("Search", LIMITS.search);

export const commaSeparated = z
  .string()
  .transform(text => [...new Set(text.split(",").map(part => part.trim().toLowerCase()))]);

export const byIdSchema = z.object({ id: idSchema });

export const pagingSchema = z.strictObject({
  limit: z.coerce
    .number("Must be a number")
    .int("Must be a whole number")
    .min(1, "Must be at least 1")
    .max(LIMITS.page, `Can be at most ${LIMITS.page}`)
    .default(50),
  after: z.string().max(1000).optional(),
});
export type Paging = z.infer<typeof pagingSchema>;

export interface Paged<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const personRefSchema = z.object({ id: idSchema, displayName: z.string() });
export type PersonRef = z.infer<typeof personRefSchema>;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorAnswer = z.infer<typeof errorSchema>;

import type { PersonRef } from "../../../domain/schemas/common";
import { isolated } from "../../../domain/text";

/** "Tom Becker", "Tom Becker and Lena Park", "Tom Becker and 11 others" */
export function peopleWords(people: readonly PersonRef[]): string {
  const [first = "", second] = people.map(person => isolated(person.displayName));
  if (!second) return first;
  return `${first} and ${people.length > 2 ? `${people.length - 1} others` : second}`;
}

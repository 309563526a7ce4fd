import { randomInt } from "node:crypto";
import { hashPassword } from "../../auth/passwordHash";

const CONSONANTS = "bdfghjkmnprstvwz";
const VOWELS = "aeiou";
const LENGTH = 12;

/** By email address. */
export type FirstPasswords = Map<string, { password: string; hash: string }>;

/** Small letters in syllables, such as "bakemotiruza", need no shift or symbol key. About 38 bits. */
function easyPassword(): string {
  return Array.from({ length: LENGTH }, (_, index) => {
    const letters = index % 2 === 0 ? CONSONANTS : VOWELS;
    return letters.charAt(randomInt(letters.length));
  }).join("");
}

/** Hashes one at a time, which leaves the other of the two hashing slots for people signing in. */
export async function makeFirstPasswords(
  emails: string[],
  afterEach?: () => void
): Promise<FirstPasswords> {
  const passwords: FirstPasswords = new Map();
  for (const email of emails) {
    const password = easyPassword();
    passwords.set(email, { password, hash: await hashPassword(password) });
    afterEach?.();
  }
  return passwords;
}

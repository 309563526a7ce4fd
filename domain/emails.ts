import { attempt } from "es-toolkit/util/attempt";
import punycode from "punycode.js";
import { withoutInvisible } from "./text";

/**
 * The one spelling in which an address is stored. A browser's form sends müller.example as
 * xn--mller-kva.example, and a pasted address can carry invisible characters.
 */
export function normalEmail(typed: string): string {
  const plain = withoutInvisible(typed).normalize("NFKC").trim().toLowerCase();
  const [, readable] = attempt(() => plain.replace(/@.*/, punycode.toUnicode));
  return (readable ?? plain).toLowerCase().normalize("NFKC");
}

import { withoutInvisible } from "../../domain/text";

const SCHEME = /^(https?)(?::\/*|\/+)/;
const OTHER_SCHEME = /^[a-z]+:\/\//;
/** How the server is reached on a desk or a LAN, with no proxy in front to speak HTTPS. */
const BARE_SERVER = /^(localhost|[\d.]+):(?!443\b)\d+/;

function originOf(url: string): string | undefined {
  try {
    const { protocol, hostname, port } = new URL(url);
    const name = hostname.replace(/\.$/, "");
    const isHost = /^([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])$/.test(name);
    return isHost ? `${protocol}//${name}${port && `:${port}`}` : undefined;
  } catch {
    return undefined;
  }
}

/** The server's origin, from an address typed loosely or any link to the web app. Throws if it is neither. */
export function parseServerAddress(typed: string): string {
  const text = withoutInvisible(typed)
    .replace(/[\s<>"“”]/g, "")
    .toLowerCase();
  if (!text) throw new Error("Enter the server's address.");

  const scheme = SCHEME.exec(text)?.[1];
  const host = text.replace(SCHEME, "").replace(/[/?#\\].*/, "");
  if (host.includes("@")) throw new Error("That looks like an email. Enter the server's address.");

  const url = `${scheme ?? (BARE_SERVER.test(host) ? "http" : "https")}://${host}`;
  const origin = (scheme || !OTHER_SCHEME.test(text)) && originOf(url);
  if (!origin) throw new Error("That is not a web address. It looks like tasks.example.com.");
  return origin;
}

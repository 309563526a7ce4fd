import { noAnswer } from "./serverError";

/** The server's address, with no slash at its end. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!url) throw noAnswer("This build has no server address. Set EXPO_PUBLIC_API_URL.");
  return url.replace(/\/+$/, "");
}

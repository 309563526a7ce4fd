import { serverAddress } from "../lib/serverAddress";
import { noAnswer } from "./serverError";

/** The server's address, with no slash at its end. */
export function serverUrl(): string {
  const address = serverAddress();
  if (!address) throw noAnswer("Enter your server's address first.");
  return address;
}

import { create } from "zustand";
import { keychain } from "./keychain";

const NAME = "server";

/** A copy of what the keychain holds, which is too slow to read for every call. */
export const useServerAddress = create<{ saved: string | null }>(() => ({ saved: null }));

export function builtInAddress(): string | null {
  return process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "") || null;
}

/** With no slash at its end. Null until someone has given one to a build that has none. */
export function serverAddress(): string | null {
  return builtInAddress() ?? useServerAddress.getState().saved;
}

export function restoreServerAddress(): void {
  if (!builtInAddress()) useServerAddress.setState({ saved: keychain.read(NAME) });
}

export function saveServerAddress(address: string): void {
  keychain.write(NAME, address);
  useServerAddress.setState({ saved: address });
}

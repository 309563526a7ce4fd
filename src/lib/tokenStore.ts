import { keychain } from "./keychain";
import { builtInAddress, serverAddress } from "./serverAddress";

const NAME = "signIn";
/** Version 0.1.0 kept the sign-in here, for the address that was built into it. */
const FORMER_NAME = "session";

const serverPrefix = (): string => `${serverAddress()} `;

/** Keeps the sign-in in the keychain with its server's address, and gives it out for no other. */
export const tokenStore = {
  read(): string | null {
    const saved = keychain.read(NAME);
    if (saved === null) return builtInAddress() && keychain.read(FORMER_NAME);
    return saved.startsWith(serverPrefix()) ? saved.slice(serverPrefix().length) : null;
  },
  write(value: string): void {
    keychain.write(NAME, serverPrefix() + value);
    // If this fails, the newer entry hides it until `clear` tries again.
    keychain.remove(FORMER_NAME).catch(() => {});
  },
  async clear(): Promise<void> {
    await Promise.all([NAME, FORMER_NAME].map(keychain.remove));
  },
};

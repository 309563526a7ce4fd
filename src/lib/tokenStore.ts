import { keychain } from "./keychain";
import { builtInAddress, serverAddress } from "./serverAddress";
import type { SecretStore } from "./tokenStore.types";

const NAME = "signIn";
/** Version 0.1.0 kept the sign-in here, for the address that was built into it. */
const FORMER_NAME = "session";

const serverPrefix = (): string => `${serverAddress()} `;

/** Keeps a value in the keychain with its server's address, and gives it out for no other. */
function entryForServer(name: string): SecretStore {
  return {
    read() {
      const saved = keychain.read(name);
      return saved?.startsWith(serverPrefix()) ? saved.slice(serverPrefix().length) : null;
    },
    write: value => keychain.write(name, serverPrefix() + value),
    clear: () => keychain.remove(name),
  };
}

const signIn = entryForServer(NAME);

export const tokenStore: SecretStore = {
  read: () =>
    keychain.read(NAME) === null ? builtInAddress() && keychain.read(FORMER_NAME) : signIn.read(),
  write(value) {
    signIn.write(value);
    // If this fails, the newer entry hides it until `clear` tries again.
    keychain.remove(FORMER_NAME).catch(() => {});
  },
  async clear() {
    await Promise.all([NAME, FORMER_NAME].map(keychain.remove));
  },
};

export const signOutStore: SecretStore = entryForServer("signOuts");

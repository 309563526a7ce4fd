import type { SecretStore } from "./tokenStore.types";

/** A browser has no keychain. What the tab keeps is gone once a shared computer's tab is closed. */
function tabEntry(name: string): SecretStore {
  return {
    read: () => sessionStorage.getItem(name),
    write: value => sessionStorage.setItem(name, value),
    clear: async () => sessionStorage.removeItem(name),
  };
}

export const tokenStore: SecretStore = tabEntry("session");
export const signOutStore: SecretStore = tabEntry("signOuts");

const NAME = "session";

/** A browser has no keychain. Kept by the tab, a sign-in ends when a shared computer's tab closes. */
export const tokenStore = {
  read: (): string | null => sessionStorage.getItem(NAME),
  write: (value: string): void => sessionStorage.setItem(NAME, value),
  clear: async (): Promise<void> => sessionStorage.removeItem(NAME),
};

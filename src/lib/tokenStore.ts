import { deleteItemAsync, getItem, setItem } from "expo-secure-store";

const NAME = "session";

/** Where the sign-in is kept: the phone's keychain. */
export const tokenStore = {
  read: (): string | null => getItem(NAME),
  write: (value: string): void => setItem(NAME, value),
  clear: (): Promise<void> => deleteItemAsync(NAME),
};

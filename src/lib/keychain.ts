import * as SecureStore from "expo-secure-store";

// By default an iPhone hides its keychain while locked, which is when the background task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  read: (name: string): string | null => SecureStore.getItem(name),
  write: (name: string, value: string): void => SecureStore.setItem(name, value, OPTIONS),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name),
};

import AsyncStorage from "@react-native-async-storage/async-storage";
import { serverAddress } from "./serverAddress";

/**
 * The name that a person's edits, drafts and cache are stored under. Two servers can know one id,
 * as when one is restored from the other's backup. The first that the person used on this device
 * keeps the bare id, which is also the name that version 0.1.0 used.
 */
export async function storageOwner(personId: string): Promise<string> {
  const key = `firstServer/${personId}`;
  const address = String(serverAddress());
  const first = await AsyncStorage.getItem(key);
  // A full disk must not stop a sign-in, and the next launch tries again.
  if (first === null) await AsyncStorage.setItem(key, address).catch(() => {});
  return (first ?? address) === address ? personId : `${personId}@${encodeURIComponent(address)}`;
}

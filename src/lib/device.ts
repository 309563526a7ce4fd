import AsyncStorage from "@react-native-async-storage/async-storage";
import { type ClockState, clock } from "./clock";
import { newId } from "./newId";
import { storedMapOf } from "./storedMap";

// Neither row is anyone's work, so a full disk costs only precision and is not reported.
const saved = storedMapOf<unknown>({
  disk: AsyncStorage,
  prefix: "device/",
  makeRoom: async () => {},
  onFailure: () => {},
});

let id = "";

/** Reads what belongs to the device, whoever uses it: its id, and how wrong its clock is. */
export async function restoreDevice(): Promise<void> {
  const rows = (await saved.readAll()) as { id?: string; clock?: ClockState };
  clock.resume(rows.clock, state => void saved.put({ clock: state }));
  id = rows.id ?? newId();
  if (!rows.id) await saved.put({ id });
}

/** Lets the server tell a person's edits on this device from those they made on another. */
export function deviceId(): string {
  return id;
}

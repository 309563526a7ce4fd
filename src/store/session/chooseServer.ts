import { findServer } from "../../api/findServer";
import { saveServerAddress } from "../../lib/serverAddress";
import { parseServerAddress } from "../../lib/typedAddress";
import { whileSignedOut } from "./signIn";

/** Checks what was typed and makes it this device's server. Its failures are fit to show. */
export async function chooseServer(typed: string): Promise<void> {
  const address = parseServerAddress(typed);
  await findServer(address);
  await whileSignedOut(async () => saveServerAddress(address));
}

import type { ConnectionService } from "./connectionService.types";

async function nothing(): Promise<void> {}

/** Only Android lets an app stay connected out of sight. */
export const connectionService: ConnectionService = {
  isAvailable: false,
  show: nothing,
  stop: nothing,
};

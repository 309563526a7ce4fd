import { create } from "zustand";

export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

/** The latest evidence wins: an answer from our server overrules what the radio says. */
export function noteReach(reached: boolean): void {
  if (useConnection.getState().offline === reached) useConnection.setState({ offline: !reached });
}

/** True while the device or our server cannot be reached. */
export function useOffline(): boolean {
  return useConnection(connection => connection.offline);
}

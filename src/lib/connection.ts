import { create } from "zustand";

/** A gap in the connection that is shorter than this is not worth moving the screen for. */
export const BRIEF_GAP_MS = 2500;

interface Connection {
  /** The device or our server cannot be reached. */
  offline: boolean;
  /** It has been offline for longer than a brief gap. */
  outage: boolean;
}

export const useConnection = create<Connection>(() => ({ offline: false, outage: false }));

/** The latest evidence wins: an answer from our server overrules what the radio says. */
export function noteReach(reached: boolean): void {
  if (useConnection.getState().offline !== reached) return;
  useConnection.setState({ offline: !reached, outage: false });
}

export function noteOutage(): void {
  useConnection.setState(({ offline }) => ({ outage: offline }));
}

export function useOffline(): boolean {
  return useConnection(connection => connection.offline);
}

/** For banners and notices, which should not come and go with every brief gap. */
export function useOutage(): boolean {
  return useConnection(connection => connection.outage);
}

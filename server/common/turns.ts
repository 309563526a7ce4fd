import { Semaphore } from "es-toolkit/promise";

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs at most this many pieces of work at once. The rest wait in order. */
export function takingTurns(atOnce: number): InTurn {
  const turns = new Semaphore(atOnce);
  return async work => {
    await turns.acquire();
    try {
      return await work();
    } finally {
      turns.release();
    }
  };
}

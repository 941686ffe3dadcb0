/** Is told how much is done. It stops the work by throwing. */
export type OnProgress = (percentDone: number) => void;

export function percentOf(done: number, all: number): number {
  return Math.floor((100 * done) / all);
}

import type { Repeat } from '../records/schema';
import { wallClock } from '../zones';

/**
 * The winning version of a repeat, with the past that only the losing one knew:
 * eras that had begun before the winner was saved, and that it did not replace.
 * Undefined when there are none.
 */
export function withPastOf(winner: Repeat, loser: Repeat): Repeat | undefined {
  const lost = loser.eras.filter(
    (era) =>
      era.from < wallClock(winner.updatedAt, era.zone).date &&
      !winner.eras.some(
        ({ from, madeAt }) => from <= era.from && madeAt >= era.madeAt,
      ),
  );
  if (lost.length === 0) return undefined;
  const kept = winner.eras.filter(
    (era) =>
      !lost.some(({ from, madeAt }) => from <= era.from && madeAt > era.madeAt),
  );
  return {
    ...winner,
    // Just past the winner, so that it beats no later edit.
    updatedAt: winner.updatedAt + lost.length,
    eras: [...kept, ...lost].sort((a, b) => (a.from < b.from ? -1 : 1)),
  };
}

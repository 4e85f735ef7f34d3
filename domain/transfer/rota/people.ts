import { planLength, wallStart } from '../../shift/plan';
import { problem } from './findings';
import type { Outcome } from './outcome';

/** A row's label may be a role, unless two labels are at work at once. */
function listsSeveralPeople(outcomes: Outcome[]) {
  const people = outcomes.flatMap(({ entry: { owner }, shifts, off }) =>
    owner?.isPerson && (off || shifts.length > 0)
      ? [owner.name.toLowerCase()]
      : [],
  );
  if (new Set(people).size > 1) return true;
  const owned = outcomes
    .flatMap(({ entry: { owner }, shifts }) =>
      owner
        ? shifts.map((shift) => ({ ...owner, shift, from: wallStart(shift) }))
        : [],
    )
    .sort((a, b) => a.from - b.from);
  return owned.some(({ name, shift, from }, at) => {
    const next = owned[at + 1];
    return (
      next &&
      next.name.toLowerCase() !== name.toLowerCase() &&
      next.from < from + planLength(shift)
    );
  });
}

/** Keeps a whole team's shifts from being taken for one person's. */
export const withoutTeamRows = (outcomes: Outcome[]): Outcome[] =>
  listsSeveralPeople(outcomes)
    ? outcomes.map((outcome) => {
        const { owner, source } = outcome.entry;
        const reason =
          'This table lists several people. Paste its headings with only your own rows.';
        return owner
          ? {
              ...outcome,
              shifts: [],
              dates: [],
              skipped: [problem(source, reason)],
            }
          : outcome;
      })
    : outcomes;

import * as fc from 'fast-check';

const AWKWARD = [
  '__proto__',
  'constructor',
  '',
  '../x',
  '2027-01',
  '2199-12-31',
  '1900-01-01',
  -1,
  0,
  1e14,
  1e308,
  [],
  {},
  null,
];

function slotsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [value, key],
    ...slotsIn(value[key]),
  ]);
}

/** JSON text with values swapped for others, or with a stretch of it overwritten. */
export const mutationsOf = (text) =>
  fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .array(
          fc.tuple(
            fc.nat(),
            fc.oneof(
              fc.constantFrom(...AWKWARD),
              fc.jsonValue({ maxDepth: 1 }),
            ),
          ),
          { minLength: 1, maxLength: 3 },
        )
        .map((swaps) => {
          const value = JSON.parse(text);
          const slots = slotsIn(value);
          for (const [place, next] of swaps) {
            const [parent, key] = slots[place % slots.length];
            parent[key] = next;
          }
          return JSON.stringify(value);
        }),
    },
    fc
      .tuple(fc.nat(text.length), fc.nat(20), fc.string())
      .map(
        ([from, length, insert]) =>
          text.slice(0, from) + insert + text.slice(from + length),
      ),
  );

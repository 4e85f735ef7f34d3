/** Something that the person asked for can't be done. The message is for them. */
export class Refusal extends Error {}

/** A refusal's own words, or `fallback` for any other failure. */
export const reasonFor = (
  error: unknown,
  fallback = 'That didn’t work. Please try again.',
) => (error instanceof Refusal ? error.message : fallback);

/** A value, or the reason why there is none, for a form to show as one types. */
export type Checked<T> =
  { value: T; error?: undefined } | { value?: undefined; error: string };

export function attempt<T>(task: () => T): Checked<T> {
  try {
    return { value: task() };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}

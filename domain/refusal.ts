/** Something that the person asked for can't be done. The message is for them. */
export class Refusal extends Error {}

/** A refusal's own words, or `fallback` for any other failure. */
export const reasonFor = (error: unknown, fallback: string) =>
  error instanceof Refusal ? error.message : fallback;

import type { Answer } from '@stockbook/domain/corrections/question';

/** Picks the first of these values that a question offers. */
export function choosing(...values: string[]): Answer {
  return ({ choices }) => values.find((value) => choices.some((each) => each.value === value));
}

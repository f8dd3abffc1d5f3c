import type { Answer } from './Attempt';

/** The delay before a first prompt. It outlasts the navigation transition and the keyboard's. */
export const START_DELAY_MS = 500;

/**
 * Returns the whole milliseconds from a prompt to an input, both in session time, or `null` if the
 * input precedes the prompt and must be discarded. `shownAtMs` is `null` until the prompt is drawn.
 */
export function getReactionMs(shownAtMs: number | null, inputAtMs: number): number | null {
  if (shownAtMs === null || inputAtMs < shownAtMs) return null;
  return Math.round(inputAtMs - shownAtMs);
}

const DOUBLE_TAP_MS = 250;

/** "Next" appears where the player has just answered, so a double tap would dismiss the feedback. */
export function isDoubleTap(answeredAtMs: number, inputAtMs: number): boolean {
  return inputAtMs < answeredAtMs + DOUBLE_TAP_MS;
}

/** After a miss the prompt follows a tap on "Next", whose second tap would answer it unseen. */
export function isDoubleTapOnNext(
  run: { answers: readonly Answer[]; shownAtMs: number | null },
  inputAtMs: number,
): boolean {
  const followsMiss = run.answers.at(-1)?.correct === false;
  return followsMiss && run.shownAtMs !== null && isDoubleTap(run.shownAtMs, inputAtMs);
}

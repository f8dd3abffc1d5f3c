import { createTrainerRun, reduceTrainerRun, type TrainerEvent } from './trainerRun';

/** Applies `events` to a run of ちは (17) and む (87) whose first prompt appeared at 1000 ms. */
function applyEvents(...events: TrainerEvent[]) {
  const startEvents: TrainerEvent[] = [
    { type: 'advanced', atMs: 500 },
    { type: 'promptShown', atMs: 1000 },
  ];
  return [...startEvents, ...events].reduce(reduceTrainerRun, createTrainerRun([17, 87]));
}

it('measures reactionMs from the prompt to the correct keystroke', () => {
  const run = applyEvents({ type: 'textChanged', text: 'ちは', atMs: 1842.4 });

  expect(run.answers).toEqual([{ cardId: 17, correct: true, reactionMs: 842, wrongSubmits: 0 }]);
});

it('does not score text that does not match yet', () => {
  expect(applyEvents({ type: 'textChanged', text: 'た', atMs: 1100 })).toEqual(applyEvents());
});

it('stores the wrong submissions with the answer', () => {
  const run = applyEvents(
    { type: 'textSubmitted', text: 'た', atMs: 1100 },
    { type: 'textChanged', text: 'ちは', atMs: 1500 },
  );

  expect(run.answers).toMatchObject([{ correct: true, wrongSubmits: 1 }]);
});

it('ignores Enter on empty input', () => {
  expect(applyEvents({ type: 'textSubmitted', text: ' ', atMs: 1100 })).toEqual(applyEvents());
});

it('scores a skip as a miss without a time', () => {
  expect(applyEvents({ type: 'skipped', atMs: 1100 }).answers).toMatchObject([
    { correct: false, reactionMs: null },
  ]);
});

it('keeps the revealed answer after a double tap on Skip', () => {
  const run = applyEvents({ type: 'skipped', atMs: 1100 }, { type: 'advanced', atMs: 1200 });

  expect(run.phase).toBe('revealing');
});

it('does not skip the following card after a double tap on Next', () => {
  const run = applyEvents(
    { type: 'skipped', atMs: 1100 },
    { type: 'advanced', atMs: 4000 },
    { type: 'promptShown', atMs: 4016 },
    { type: 'skipped', atMs: 4150 },
  );

  expect(run.answers).toHaveLength(1);
});

it('discards text stamped before the prompt appeared', () => {
  expect(applyEvents({ type: 'textChanged', text: 'ちは', atMs: 999 }).answers).toEqual([]);
});

it('empties the input after text typed during the flash', () => {
  const flashingRun = applyEvents({ type: 'textChanged', text: 'ちは', atMs: 1500 });

  const run = reduceTrainerRun(flashingRun, { type: 'textChanged', text: 'ちはや', atMs: 1600 });

  expect(run).toEqual({ ...flashingRun, inputResetCount: flashingRun.inputResetCount + 1 });
});

import { buildAnswer } from '../../../test/builders';
import { createDrillConfig } from './drillConfig';
import { createTrainerRun } from './trainerRun';
import { getCompletedLessonId, getTrainerProgress } from './trainerSession';

const config = { ...createDrillConfig([1]), lessonId: '1' };
const skippedAnswer = buildAnswer({ correct: false, reactionMs: null });

it('finishes the session while the last answer is still revealed', () => {
  const run = {
    ...createTrainerRun([1]),
    phase: 'revealing',
    lastAnswerAtMs: 2500,
    answers: [skippedAnswer],
  } as const;

  expect(getTrainerProgress(run, config)).toMatchObject({
    completion: { totalMs: 2000 },
    isResultReady: false,
  });
});

it('does not complete a lesson with a card that was only skipped', () => {
  expect(getCompletedLessonId(config, [skippedAnswer])).toBeUndefined();
});

it('completes a lesson with a card that was skipped and later answered', () => {
  expect(getCompletedLessonId(config, [skippedAnswer, buildAnswer()])).toBe('1');
});

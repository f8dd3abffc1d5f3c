import times from 'lodash-es/times';

import { CARDS, getCardIds } from '../../src/domain/cards/deck';
import { getFlowBestKey } from '../../src/domain/flow/flowSession';
import { createStarterSlots } from '../../src/domain/layouts/createStarterSlots';
import type { PersonalBest } from '../../src/domain/sessions/PersonalBest';
import { LESSONS } from '../../src/domain/study/lessons';
import { createDrillConfig } from '../../src/domain/trainer/drillConfig';
import { getTrainerBestKey } from '../../src/domain/trainer/trainerBest';
import type { Repository } from '../../src/store/Repository';
import { createSeededRandom } from '../createSeededRandom';
import { createSampleMatches } from './createSampleMatches';
import { createSampleSessions } from './createSampleSessions';

const DAYS_PER_MATCH = 4;
const COMPLETED_LESSON_COUNT = 8;

export interface SampleSize {
  /** Each day has 100 attempts. */
  readonly dayCount: number;
  readonly matchCount?: number;
}

function createSampleBests(at: string): PersonalBest[] {
  const trainerConfig = {
    ...createDrillConfig(getCardIds(CARDS), 'upperVerse'),
    questionCount: 10,
  } as const;
  return [
    { key: getTrainerBestKey(trainerConfig), valueMs: 1184, splitsMs: [] },
    { key: getFlowBestKey(100), valueMs: 72_400, splitsMs: times(100, index => 724 * (index + 1)) },
    { key: getFlowBestKey(42), valueMs: 27_888, splitsMs: times(42, index => 664 * (index + 1)) },
  ].map(best => ({ ...best, sessionId: 'sample', at }));
}

/** Stores the same simulated history, ending on the day of `now`, every time. */
export async function addSampleHistory(
  repository: Repository,
  now: Date,
  { dayCount, matchCount = Math.ceil(dayCount / DAYS_PER_MATCH) }: SampleSize,
): Promise<void> {
  const random = createSeededRandom(1);
  const at = now.toISOString();
  const completedLessons = LESSONS.slice(0, COMPLETED_LESSON_COUNT);

  await repository.saveSessionUpdates(createSampleSessions(dayCount, now, random));
  await repository.mergeRecords('matches', createSampleMatches(matchCount, dayCount, now, random));
  await repository.mergeRecords('personalBests', createSampleBests(at));
  await repository.mergeRecords(
    'lessonCompletions',
    completedLessons.map(lesson => ({ lessonId: lesson.id, completedAt: at })),
  );
  await repository.saveLayout(
    { id: 'sample', name: 'Tournament', slots: createStarterSlots() },
    at,
  );
  await repository.saveMnemonic({ cardId: 87, text: 'むきになる', updatedAt: at });
}

import groupBy from 'lodash-es/groupBy';
import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';

import { type Card, SOUND_GROUPS } from '../cards/Card';
import { getReading } from '../cards/cardText';
import { getGroupCards } from '../cards/customOrder';
import { getCardIds } from '../cards/deck';
import { getItemAt } from '../collections/getItemAt';
import { createRepeatedDrillConfig } from '../trainer/drillConfig';
import type { TrainerConfig } from '../trainer/trainerSetup';

const MAX_LESSON_CARD_COUNT = 6;

export interface Lesson {
  /** The id of its first card. */
  readonly id: string;
  /** Counts from 1. */
  readonly number: number;
  readonly cards: readonly Card[];
}

/** Divides `clusters` evenly into as few lessons as possible, without splitting a cluster. */
function partitionClusters(clusters: readonly Card[][]): Card[][] {
  const cards = clusters.flat();
  const lessonCount = Math.ceil(cards.length / MAX_LESSON_CARD_COUNT);
  const clustersByLesson = groupBy(clusters, cluster => {
    const midpoint = cards.indexOf(getItemAt(cluster, 0)) + cluster.length / 2;
    return Math.floor((midpoint / cards.length) * lessonCount);
  });
  return Object.values(clustersByLesson).map(lessonClusters => lessonClusters.flat());
}

function partitionGroup(cards: readonly Card[]): Card[][] {
  return partitionClusters(Object.values(groupBy(cards, card => getReading(card).slice(0, 2))));
}

function createLessons(): Lesson[] {
  const [oneSyllableCards = [], ...otherGroups] = SOUND_GROUPS.map(getGroupCards);
  const [twoCardGroups, largerGroups] = partition(otherGroups, cards => cards.length === 2);
  return [
    ...partitionGroup(oneSyllableCards),
    ...partitionClusters(twoCardGroups),
    ...largerGroups.flatMap(partitionGroup),
  ].map((cards, index) => ({ id: String(getItemAt(cards, 0).id), number: index + 1, cards }));
}

/** The path through all cards in the custom order. */
export const LESSONS: readonly Lesson[] = createLessons();

export function findNextLesson(lessonId: string | undefined): Lesson | undefined {
  const index = LESSONS.findIndex(lesson => lesson.id === lessonId);
  return index === -1 ? undefined : LESSONS[index + 1];
}

export function countLearnedCards(completedLessonIds: readonly string[]): number {
  return sumBy(
    LESSONS.filter(lesson => completedLessonIds.includes(lesson.id)),
    lesson => lesson.cards.length,
  );
}

export function createLessonConfig(lesson: Lesson): TrainerConfig {
  return { ...createRepeatedDrillConfig(getCardIds(lesson.cards)), lessonId: lesson.id };
}

import sortBy from 'lodash-es/sortBy';

import { SOUND_GROUPS } from '../cards/Card';
import { getReading } from '../cards/cardText';
import { CARDS } from '../cards/deck';
import { LESSONS } from './lessons';

const lessonCards = LESSONS.flatMap(lesson => lesson.cards);

it('has every card exactly once', () => {
  expect(sortBy(lessonCards, 'id')).toEqual(CARDS);
});

it('goes through the sound groups in the custom order', () => {
  expect([...new Set(lessonCards.map(card => card.soundGroup))]).toEqual(SOUND_GROUPS);
});

it('has 3 to 6 cards in each lesson', () => {
  expect(new Set(LESSONS.map(lesson => lesson.cards.length))).toEqual(new Set([3, 4, 5, 6]));
});

it('mixes only two-card groups in a lesson', () => {
  const groupLists = LESSONS.map(lesson => [...new Set(lesson.cards.map(card => card.soundGroup))]);

  expect(groupLists.filter(groups => groups.length > 1)).toEqual([
    ['u', 'tsu'],
    ['shi', 'mo', 'yu'],
  ]);
});

it('never splits cards that share their first two kana', () => {
  const openings = LESSONS.flatMap(lesson => [
    ...new Set(lesson.cards.map(card => getReading(card).slice(0, 2))),
  ]);

  expect(openings).toEqual([...new Set(openings)]);
});

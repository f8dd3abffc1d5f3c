import { getCard, getCardIds } from './deck';
import { getSimilarTorifuda, getTomofuda } from './relatedCards';

it.each([
  [1, [79]],
  [17, [75, 42]],
  [87, []],
  [44, [60, 95]],
])('gives card %i the tomofuda %j', (cardId, expectedIds) => {
  expect(getCardIds(getTomofuda(getCard(cardId)))).toEqual(expectedIds);
});

it.each([
  [1, 15],
  [26, 56],
])('finds that torifuda %i starts like %i', (cardId, expectedId) => {
  expect(getCardIds(getSimilarTorifuda(getCard(cardId)))).toContain(expectedId);
});

import { CARDS, getCardIds } from './deck';
import { searchCards } from './searchCards';

it.each([
  ['あい', [43]],
  ['ai', [43]],
  ['ｱｲ', [43]],
  ['をく', [5, 26]],
  ['おおこ', [44]],
  ['秋の田', [1]],
  ['あきのたの かりほ', [1]],
  ['２６', [26]],
  ['00', [100]],
  ['chih', [17, 42, 75]],
  ['%', []],
])('finds for "%s" the cards %j', (query, expectedIds) => {
  expect(getCardIds(searchCards(CARDS, query))).toEqual(expectedIds);
});

it.each(['', ' ', 'k'])('returns every card for "%s"', query => {
  expect(searchCards(CARDS, query)).toHaveLength(100);
});

it.each(['ak', 'an', 'ash', 'あｋ'])('ignores the incomplete syllable of "%s"', query => {
  expect(searchCards(CARDS, query)).toEqual(searchCards(CARDS, 'あ'));
});

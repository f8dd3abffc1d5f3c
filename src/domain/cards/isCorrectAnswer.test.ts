import { getKimarijiRomaji } from './cardText';
import { CARDS, getCard } from './deck';
import { isCorrectAnswer } from './isCorrectAnswer';

it('accepts あわ for a card with the kimariji あは', () => {
  const card = { ...getCard(45), kimariji: 'あは', kimarijiReading: 'あは' };

  expect(isCorrectAnswer('あわ', card)).toBe(true);
});

it.each([
  ['あさじ', 39],
  ['あさぢ', 39],
  ['あわじ', 78],
  ['おおこ', 44],
  ['おうこ', 44],
  ['あふこ', 44],
  ['なにわが', 19],
  ['きみがためお', 50],
  ['チハ', 17],
  ['chiha', 17],
  ['ちはやぶる', 17],
  ['おく', 26],
])('accepts %s for card %i', (input, cardId) => {
  expect(isCorrectAnswer(input, getCard(cardId))).toBe(true);
});

it.each([
  ['あふ', 44],
  ['', 87],
  ['あき', 1],
  ['あきか', 1],
  ['akin', 1],
  ['きみがためは', 50],
])('rejects "%s" for card %i', (input, cardId) => {
  expect(isCorrectAnswer(input, getCard(cardId))).toBe(false);
});

it('accepts the displayed romaji of every card', () => {
  expect(CARDS.filter(card => !isCorrectAnswer(getKimarijiRomaji(card), card))).toEqual([]);
});

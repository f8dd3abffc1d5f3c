import { CARDS, getCard } from './deck';
import { getCurrentKimariji } from './getCurrentKimariji';

function getUnreadCards(readCardIds: number[]) {
  return CARDS.filter(card => !readCardIds.includes(card.id));
}

it('equals kimarijiReading for all 100 cards with nothing read', () => {
  expect(CARDS.map(card => getCurrentKimariji(card, CARDS))).toEqual(
    CARDS.map(card => card.kimarijiReading),
  );
});

it('shortens あわれ to あわ after あわじ is read', () => {
  expect(getCurrentKimariji(getCard(45), getUnreadCards([78]))).toBe('あわ');
});

it('keeps うか while うら is unread', () => {
  expect(getCurrentKimariji(getCard(74), [getCard(65)])).toBe('うか');
});

it('tells おく from おぐ by voicing', () => {
  expect(getCurrentKimariji(getCard(5), [getCard(26)])).toBe('おく');
});

it('returns one kana for the last unread poem', () => {
  expect(getCurrentKimariji(getCard(31), [getCard(31)])).toBe('あ');
});

import { CARDS, getCard } from './deck';
import { validateDeck } from './validateDeck';

it('accepts the bundled cards', () => {
  expect(() => validateDeck(CARDS)).not.toThrow();
});

it('rejects a duplicate id', () => {
  expect(() => validateDeck(CARDS.with(1, getCard(1)))).toThrow('100 cards with 99 unique ids');
});

it.each([
  ['a', 'Expected 16 cards with soundGroup "a", received 17'],
  ['o/wa', 'Expected 7 cards with soundGroup "o/wa", received 8'],
] as const)('rejects an extra card in the group "%s"', (soundGroup, expectedMessage) => {
  expect(() => validateDeck(CARDS.with(1, { ...getCard(2), soundGroup }))).toThrow(expectedMessage);
});

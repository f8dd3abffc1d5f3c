import countBy from 'lodash-es/countBy';

import { isSameArea } from '../board/areas';
import { CARDS, getCard } from '../cards/deck';
import { getTomofuda } from '../cards/relatedCards';
import { createStarterSlots } from './createStarterSlots';
import { groupSlotEntries } from './slots';

const entries = createStarterSlots();
const entriesByCardId = new Map(entries.map(entry => [entry.cardId, entry]));

it('positions each of the 100 cards once', () => {
  expect([entries.length, entriesByCardId.size]).toEqual([100, 100]);
});

it('uses 25 slots', () => {
  expect(groupSlotEntries(entries)).toHaveLength(25);
});

it('balances the rows', () => {
  expect(countBy(entries, 'row')).toEqual({ 1: 32, 2: 34, 3: 34 });
});

it('puts the one-syllable cards in the lower corners', () => {
  const oneSyllableEntries = entries.filter(entry => getCard(entry.cardId).kimarijiLength === 1);

  expect(oneSyllableEntries).toMatchObject(Array(7).fill({ row: 3, position: 1 }));
});

it('puts no two cards that are tomofuda of each other in one area', () => {
  const unseparatedCards = CARDS.filter(card =>
    getTomofuda(card).some(
      other =>
        getTomofuda(other).includes(card) &&
        isSameArea(entriesByCardId.get(card.id)!, entriesByCardId.get(other.id)!),
    ),
  );

  expect(unseparatedCards).toEqual([]);
});

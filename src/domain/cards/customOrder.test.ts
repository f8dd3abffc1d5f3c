import { filterCards } from './cardFilter';
import { sortByCustomOrder } from './customOrder';
import { getCard, getCardIds } from './deck';

it('orders the o/wa group by sound', () => {
  const cards = filterCards({ soundGroup: 'o/wa' }, []);

  expect(getCardIds(sortByCustomOrder(cards))).toEqual([5, 26, 72, 82, 60, 95, 44]);
});

it('orders groups from musumefusahose to a', () => {
  expect(getCardIds(sortByCustomOrder([1, 20, 44, 87].map(getCard)))).toEqual([87, 44, 20, 1]);
});

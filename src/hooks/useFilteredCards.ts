import type { Card } from '../domain/cards/Card';
import { type CardFilter, filterCards } from '../domain/cards/cardFilter';
import { useWeakCardIds } from './statisticsQueries';

export function useFilteredCards(filter: CardFilter): Card[] {
  const { data: weakCardIds = [] } = useWeakCardIds();
  return filterCards(filter, weakCardIds);
}

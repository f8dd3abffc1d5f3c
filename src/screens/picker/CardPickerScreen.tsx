import difference from 'lodash-es/difference';
import union from 'lodash-es/union';
import xor from 'lodash-es/xor';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { TextButton } from '../../components/controls/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import type { CardFilter } from '../../domain/cards/cardFilter';
import { sortByCustomOrder } from '../../domain/cards/customOrder';
import { getCardIds } from '../../domain/cards/deck';
import { searchCards } from '../../domain/cards/searchCards';
import { useCardPicker } from '../../hooks/useCardPicker';
import { useFilteredCards } from '../../hooks/useFilteredCards';
import type { ScreenProps } from '../../navigation/types';
import { PickerFilters } from './components/PickerFilters';
import { PickerRow } from './components/PickerRow';
import { SearchField } from './components/SearchField';

export function CardPickerScreen({ route }: ScreenProps<'CardPicker'>): ReactNode {
  const { t } = useTranslation();
  const { submitSelection } = useCardPicker();
  const { selectedIds: initialIds, availableIds } = route.params;
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const [filter, setFilter] = useState<CardFilter>({ cardIds: availableIds });
  const [query, setQuery] = useState('');

  const matchingCards = searchCards(useFilteredCards(filter), query);
  const usesCustomOrder = filter.soundGroup !== undefined || query.trim() !== '';
  const cards = usesCustomOrder ? sortByCustomOrder(matchingCards) : matchingCards;
  const listedIds = getCardIds(cards);
  const isAllSelected = cards.length > 0 && difference(listedIds, selectedIds).length === 0;

  const toggleCard = useCallback((cardId: number) => setSelectedIds(ids => xor(ids, [cardId])), []);

  return (
    <ScreenLayout
      title={t('picker.title')}
      backButtonKind="close"
      isScrollable={false}
      headerAction={
        <TextButton
          label={t(isAllSelected ? 'picker.deselectAll' : 'picker.selectAll')}
          disabled={cards.length === 0}
          onPress={() =>
            setSelectedIds(
              isAllSelected ? difference(selectedIds, listedIds) : union(selectedIds, listedIds),
            )
          }
        />
      }
      footer={
        <ActionButton
          label={t('picker.useCards', { count: selectedIds.length })}
          disabled={selectedIds.length === 0 && initialIds.length === 0}
          onPress={() => submitSelection(selectedIds)}
          className="flex-1"
        />
      }
    >
      <View className="px-gutter">
        <SearchField query={query} onChange={setQuery} />
        <PickerFilters filter={filter} onChange={setFilter} />
        <ThemedText isLive variant="footnoteStrong" color="mutedForeground" className="pb-1 pt-2">
          {t('units.cardCount', { count: cards.length })}
        </ThemedText>
      </View>
      <FlatList
        data={cards}
        // Keyed by index, a keystroke updates the text of the mounted rows instead of remounting them.
        keyExtractor={(_, index) => String(index)}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow px-gutter"
        renderItem={({ item: card }) => (
          <PickerRow card={card} isSelected={selectedIds.includes(card.id)} onToggle={toggleCard} />
        )}
        ListEmptyComponent={
          <EmptyState
            title={t('picker.empty')}
            message={t(filter.weakOnly ? 'cards.noWeakCards' : 'picker.emptyHint')}
          />
        }
      />
    </ScreenLayout>
  );
}

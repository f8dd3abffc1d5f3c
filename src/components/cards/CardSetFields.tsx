import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_COUNT } from '../../domain/cards/Card';
import type { CardFilter } from '../../domain/cards/cardFilter';
import { useCardPicker } from '../../hooks/useCardPicker';
import { ChipRow } from '../controls/ChipRow';
import { FilterChip } from '../controls/FilterChip';
import { MenuRow } from '../controls/MenuRow';
import { SwitchRow } from '../controls/SwitchRow';
import { Notice } from '../feedback/Notice';
import { Section } from '../layout/Section';
import { KimarijiLengthChips, SoundGroupChips } from './CardFilterChips';
import { formatSoundGroup } from './formatSoundGroup';

interface Props {
  filter: CardFilter;
  /** The ids of the cards that match `filter`. */
  cardIds: readonly number[];
  onChange: (filter: CardFilter) => void;
}

/** Chooses a set of cards, either by the filters or one by one in the Picker. */
export function CardSetFields({ filter, cardIds, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { openPicker } = useCardPicker();
  const isFromPicker = filter.cardIds !== undefined;
  // The chip of a remembered group can be scrolled out of view.
  const groupSuffix = filter.soundGroup ? ` · ${formatSoundGroup(t, filter.soundGroup)}` : '';

  function updateFilter(changes: CardFilter): void {
    onChange({ ...filter, ...changes, cardIds: undefined });
  }

  function chooseCards(): void {
    // A player who narrows the full deck starts from nothing selected.
    const selectedIds = cardIds.length === CARD_COUNT ? [] : cardIds;
    openPicker({ selectedIds }, pickedIds => onChange({ cardIds: pickedIds }));
  }

  return (
    <View>
      <Section title={t('cards.kimarijiLength')}>
        <ChipRow>
          <FilterChip
            label={t('common.all')}
            accessibilityLabel={t('cards.allLengths')}
            isSelected={!isFromPicker && filter.kimarijiLength === undefined}
            onPress={() => updateFilter({ kimarijiLength: undefined })}
          />
          <KimarijiLengthChips
            value={filter.kimarijiLength}
            onChange={kimarijiLength => updateFilter({ kimarijiLength })}
          />
        </ChipRow>
      </Section>
      <Section title={t('cards.soundGroup') + groupSuffix}>
        <ChipRow>
          <FilterChip
            label={t('common.all')}
            accessibilityLabel={t('cards.allGroups')}
            isSelected={!isFromPicker && filter.soundGroup === undefined}
            onPress={() => updateFilter({ soundGroup: undefined })}
          />
          <SoundGroupChips
            value={filter.soundGroup}
            onChange={soundGroup => updateFilter({ soundGroup })}
          />
        </ChipRow>
      </Section>
      <SwitchRow
        title={t('cards.weakOnly')}
        value={filter.weakOnly ?? false}
        onChange={weakOnly => updateFilter({ weakOnly })}
      />
      <MenuRow
        title={t('picker.title')}
        value={t('cards.selectedCount', { count: cardIds.length })}
        onPress={chooseCards}
      />
      {cardIds.length === 0 && (
        <Notice message={t(filter.weakOnly ? 'cards.noWeakCards' : 'cards.emptySet')} />
      )}
    </View>
  );
}

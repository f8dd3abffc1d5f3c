import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KimarijiLengthChips, SoundGroupChips } from '../../../components/cards/CardFilterChips';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FilterChip } from '../../../components/controls/FilterChip';
import type { CardFilter } from '../../../domain/cards/cardFilter';

interface Props {
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

export const PickerFilters = memo(function PickerFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipRow>
        <FilterChip
          label={t('cards.weakOnly')}
          isSelected={filter.weakOnly ?? false}
          onPress={() => onChange({ ...filter, weakOnly: !filter.weakOnly })}
        />
        <KimarijiLengthChips
          value={filter.kimarijiLength}
          onChange={kimarijiLength => onChange({ ...filter, kimarijiLength })}
        />
      </ChipRow>
      <ChipRow>
        <SoundGroupChips
          value={filter.soundGroup}
          onChange={soundGroup => onChange({ ...filter, soundGroup })}
        />
      </ChipRow>
    </>
  );
});

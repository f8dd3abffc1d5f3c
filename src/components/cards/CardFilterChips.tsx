import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KIMARIJI_LENGTHS, SOUND_GROUPS, type SoundGroup } from '../../domain/cards/Card';
import { FilterChip } from '../controls/FilterChip';
import { formatSoundGroup } from './formatSoundGroup';

interface Props<Value> {
  value: Value | undefined;
  /** Receives `undefined` when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
}

export function KimarijiLengthChips({ value, onChange }: Props<number>): ReactNode {
  const { t } = useTranslation();
  return KIMARIJI_LENGTHS.map(length => (
    <FilterChip
      key={length}
      label={String(length)}
      accessibilityLabel={t('cards.syllableCount', { count: length })}
      isSelected={length === value}
      onPress={() => onChange(length === value ? undefined : length)}
    />
  ));
}

export function SoundGroupChips({ value, onChange }: Props<SoundGroup>): ReactNode {
  const { t } = useTranslation();
  return SOUND_GROUPS.map(soundGroup => (
    <FilterChip
      key={soundGroup}
      label={formatSoundGroup(t, soundGroup)}
      isSelected={soundGroup === value}
      onPress={() => onChange(soundGroup === value ? undefined : soundGroup)}
    />
  ));
}

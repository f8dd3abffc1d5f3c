import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChipRow } from '../../../components/controls/ChipRow';
import { FilterChip } from '../../../components/controls/FilterChip';
import type { MatchControl } from '../MatchControl';

interface Props {
  control: MatchControl;
  opponents: readonly string[];
}

export function RecentOpponents({ control, opponents }: Props): ReactNode {
  const { field } = useController({ control, name: 'opponent' });
  if (opponents.length === 0) return null;
  return (
    <View className="mt-1">
      <ChipRow>
        {opponents.map(opponent => (
          <FilterChip
            key={opponent}
            label={opponent}
            isSelected={opponent === field.value}
            onPress={() => field.onChange(opponent)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

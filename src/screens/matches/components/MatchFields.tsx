import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedField } from '../../../components/controls/SegmentedField';
import { FormScrollView } from '../../../components/forms/FormScrollView';
import { TextField } from '../../../components/forms/TextField';
import { MATCH_LIMITS } from '../../../domain/matches/Match';
import type { MatchControl } from '../MatchControl';
import { CardListFields } from './CardListFields';
import { DateField } from './DateField';
import { RecentOpponents } from './RecentOpponents';

const NUMBER_FIELDS = ['cardDiff', 'fouls', 'round'] as const;

interface Props {
  control: MatchControl;
  recentOpponents: readonly string[];
}

export function MatchFields({ control, recentOpponents }: Props): ReactNode {
  const { t } = useTranslation();

  function getLengthMessage(name: 'opponent' | 'event' | 'notes'): string {
    return t('forms.textLength', { maxLength: MATCH_LIMITS[name] });
  }

  function getRangeMessage(name: (typeof NUMBER_FIELDS)[number]): string {
    return name === 'round'
      ? t('matches.roundRange')
      : t('matches.numberRange', { min: 0, max: MATCH_LIMITS[name] });
  }

  return (
    <FormScrollView>
      <DateField control={control} />
      <TextField
        control={control}
        name="opponent"
        label={t('matches.opponent')}
        errorMessage={getLengthMessage('opponent')}
        autoCapitalize="words"
      />
      <RecentOpponents control={control} opponents={recentOpponents} />
      <Controller
        control={control}
        name="result"
        render={({ field }) => (
          <SegmentedField
            label={t('matches.result')}
            options={['win', 'loss']}
            getOptionLabel={option => t(`matches.results.${option}`)}
            value={field.value}
            onChange={result => field.onChange(result)}
          />
        )}
      />
      <View className="flex-row gap-2">
        {NUMBER_FIELDS.map(name => (
          <View key={name} className={name === 'cardDiff' ? 'flex-[1.5]' : 'flex-1'}>
            <TextField
              control={control}
              name={name}
              label={t(`matches.${name}`)}
              errorMessage={getRangeMessage(name)}
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      <TextField
        control={control}
        name="event"
        label={t('matches.event')}
        errorMessage={getLengthMessage('event')}
      />
      <CardListFields control={control} />
      <TextField
        control={control}
        name="notes"
        label={t('matches.notes')}
        errorMessage={getLengthMessage('notes')}
        multiline
        textAlignVertical="top"
        className="h-28 py-3"
      />
    </FormScrollView>
  );
}

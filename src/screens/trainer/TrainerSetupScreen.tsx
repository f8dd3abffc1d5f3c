import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSetFields } from '../../components/cards/CardSetFields';
import { ActionButton } from '../../components/controls/ActionButton';
import { SegmentedField } from '../../components/controls/SegmentedField';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PersonalBestLine } from '../../components/session/PersonalBestLine';
import { parseCardFilter, serializeCardFilter } from '../../domain/cards/cardFilter';
import { getCardIds } from '../../domain/cards/deck';
import { formatSeconds } from '../../domain/time/formatDuration';
import { getTrainerBestKey } from '../../domain/trainer/trainerBest';
import { useFilteredCards } from '../../hooks/useFilteredCards';
import { useSetting, useSetup, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';

export function TrainerSetupScreen({ navigation }: ScreenProps<'TrainerSetup'>): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [{ prompt, questionCount, order, inputMethod }, updateSetup] = useSetup('trainerSetup');
  const filterDesc = useSetting('lastFilter');
  const filter = parseCardFilter(filterDesc);
  const cardIds = getCardIds(useFilteredCards(filter));
  const config = { cardIds, filterDesc, prompt, questionCount, order };

  return (
    <ScreenLayout
      title={t('trainer.title')}
      footer={
        <ActionButton
          label={t('common.start')}
          disabled={cardIds.length === 0}
          onPress={() => navigation.navigate('TrainerRun', config)}
          className="flex-1"
        />
      }
    >
      <CardSetFields
        filter={filter}
        cardIds={cardIds}
        onChange={nextFilter => updateSettings({ lastFilter: serializeCardFilter(nextFilter) })}
      />
      <SegmentedField
        label={t('trainer.prompt')}
        options={['upperVerse', 'torifuda']}
        getOptionLabel={option => t(`trainer.prompts.${option}`)}
        value={prompt}
        onChange={value => updateSetup({ prompt: value })}
      />
      <SegmentedField
        label={t('trainer.questions')}
        options={[10, 20, 50, 'all']}
        getOptionLabel={option => (option === 'all' ? t('common.all') : String(option))}
        value={questionCount}
        onChange={value => updateSetup({ questionCount: value })}
      />
      <SegmentedField
        label={t('trainer.order')}
        options={['random', 'canonical']}
        getOptionLabel={option => t(`trainer.orders.${option}`)}
        value={order}
        onChange={value => updateSetup({ order: value })}
      />
      <SegmentedField
        label={t('trainer.inputMethod')}
        options={['keyboard', 'pad']}
        getOptionLabel={option => t(`trainer.inputMethods.${option}`)}
        hint={t(`trainer.inputHints.${inputMethod}`)}
        value={inputMethod}
        onChange={value => updateSetup({ inputMethod: value })}
      />
      <PersonalBestLine
        bestKey={getTrainerBestKey(config)}
        label={t('trainer.bestForSet')}
        formatTime={durationMs => t('units.seconds', { seconds: formatSeconds(durationMs) })}
      />
    </ScreenLayout>
  );
}

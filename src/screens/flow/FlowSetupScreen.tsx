import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSetFields } from '../../components/cards/CardSetFields';
import { ActionButton } from '../../components/controls/ActionButton';
import { SegmentedField } from '../../components/controls/SegmentedField';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PersonalBestLine } from '../../components/session/PersonalBestLine';
import { type CardFilter, serializeCardFilter } from '../../domain/cards/cardFilter';
import { getCardIds } from '../../domain/cards/deck';
import { getFlowBestKey } from '../../domain/flow/flowSession';
import { formatClock } from '../../domain/time/formatDuration';
import { useFilteredCards } from '../../hooks/useFilteredCards';
import { useSetup } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';

export function FlowSetupScreen({ navigation }: ScreenProps<'FlowSetup'>): ReactNode {
  const { t } = useTranslation();
  const [setup, updateSetup] = useSetup('flowSetup');
  const [filter, setFilter] = useState<CardFilter>({});
  const cardIds = getCardIds(useFilteredCards(filter));
  const config = { ...setup, cardIds, filterDesc: serializeCardFilter(filter) };

  return (
    <ScreenLayout
      title={t('modes.flow')}
      footer={
        <ActionButton
          label={t('common.start')}
          disabled={cardIds.length === 0}
          onPress={() => navigation.navigate('FlowRun', config)}
          className="flex-1"
        />
      }
    >
      <CardSetFields filter={filter} cardIds={cardIds} onChange={setFilter} />
      <SwitchRow
        title={t('flow.invertsCards')}
        description={t('flow.invertsCardsDescription')}
        value={setup.invertsCards}
        onChange={invertsCards => updateSetup({ invertsCards })}
      />
      <SegmentedField
        label={t('flow.mode')}
        options={['reveal', 'say']}
        getOptionLabel={option => t(`flow.modes.${option}`)}
        hint={t(`flow.modeHints.${setup.mode}`)}
        value={setup.mode}
        onChange={mode => updateSetup({ mode })}
      />
      <PersonalBestLine
        bestKey={getFlowBestKey(cardIds.length)}
        label={t('flow.bestForSize', { count: cardIds.length })}
        formatTime={formatClock}
      />
    </ScreenLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { Metric } from '../../../components/metrics/Metric';
import { Quantity } from '../../../components/metrics/Quantity';
import type { PracticeMode } from '../../../domain/sessions/Session';
import { getCardStatistics, getLatestMode } from '../../../domain/statistics/cardStatistics';
import { type CardTotals, sumTotals } from '../../../domain/statistics/totals';
import { useFlowBests } from '../../../hooks/statisticsQueries';
import { CardMapSection } from './CardMapSection';
import { CardTable } from './CardTable';
import { FlowBestsSection } from './FlowBestsSection';
import { GroupAccuracyList } from './GroupAccuracyList';
import { ModeSelector } from './ModeSelector';
import { TrendSection } from './TrendSection';

interface Props {
  tab: 'overview' | 'cards';
  cardTotals: readonly CardTotals[];
  /** `undefined` until the player chooses a mode. */
  selectedMode: PracticeMode | undefined;
  onSelectMode: (mode: PracticeMode) => void;
}

/** The two tabs that share the practice mode selector. */
export function PracticeTabs({ tab, cardTotals, selectedMode, onSelectMode }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: flowBests = [] } = useFlowBests();

  if (cardTotals.length === 0 && flowBests.length === 0) {
    return (
      <EmptyState
        title={t('stats.empty')}
        action={{
          label: t('stats.openTrainer'),
          onPress: () => navigation.navigate('TrainerSetup'),
        }}
      />
    );
  }

  // Only a "reveal" flow leaves a best without any attempt.
  const mode = selectedMode ?? getLatestMode(cardTotals) ?? 'flow';
  const statistics = getCardStatistics(cardTotals, mode);
  const header = (
    <View className="mt-2 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Metric className="grow" label={t('stats.attemptTotal')}>
        <Quantity
          variant="screenTitle"
          value={sumTotals(cardTotals).attemptCount.toLocaleString('en')}
        />
      </Metric>
      <ModeSelector mode={mode} cardTotals={cardTotals} onChange={onSelectMode} />
    </View>
  );

  if (tab === 'cards') return <CardTable header={header} statistics={statistics} />;

  return (
    <GroupAccuracyList
      statistics={statistics}
      header={
        <>
          {header}
          <TrendSection mode={mode} />
          <CardMapSection statistics={statistics} />
          <FlowBestsSection flowBests={flowBests} />
        </>
      }
    />
  );
}

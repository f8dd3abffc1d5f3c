import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardSetupLayout } from '../../components/board/BoardSetupLayout';
import { SegmentedField } from '../../components/controls/SegmentedField';
import { getMedianReactionMs, OPPONENT_LEVELS } from '../../domain/practiceMatch/opponent';
import { useSetup } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';

export function PracticeMatchSetupScreen({
  navigation,
}: ScreenProps<'PracticeMatchSetup'>): ReactNode {
  const { t } = useTranslation();
  const [setup, updateSetup] = useSetup('practiceMatchSetup');
  return (
    <BoardSetupLayout
      title={t('modes.practiceMatch')}
      introduction={t('practice.intro')}
      preview={{ cardsPerSide: setup.cardsPerSide }}
      onDeal={homeSlots => navigation.navigate('PracticeMatch', { setup, homeSlots })}
    >
      <SegmentedField
        label={t('practice.opponentLevel')}
        options={OPPONENT_LEVELS}
        getOptionLabel={String}
        hint={t('practice.levelHint', {
          seconds: (getMedianReactionMs(setup.opponentLevel) / 1000).toFixed(1),
        })}
        value={setup.opponentLevel}
        onChange={opponentLevel => updateSetup({ opponentLevel })}
      />
      <SegmentedField
        label={t('practice.size')}
        options={[25, 8]}
        getOptionLabel={cardCount => t('home.boardSize', { cardCount })}
        value={setup.cardsPerSide}
        onChange={cardsPerSide => updateSetup({ cardsPerSide })}
      />
      <SegmentedField
        label={t('practice.tempo')}
        options={['slow', 'normal', 'fast']}
        getOptionLabel={option => t(`practice.tempos.${option}`)}
        value={setup.tempo}
        onChange={tempo => updateSetup({ tempo })}
      />
    </BoardSetupLayout>
  );
}

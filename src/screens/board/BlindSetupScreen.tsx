import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardSetupLayout } from '../../components/board/BoardSetupLayout';
import { MemoriseTimeRow } from '../../components/controls/MemoriseTimeRow';
import { SegmentedField } from '../../components/controls/SegmentedField';
import { useSetting, useSetup } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { CardsPerSideField } from './components/CardsPerSideField';

export function BlindSetupScreen({ navigation }: ScreenProps<'BlindSetup'>): ReactNode {
  const { t } = useTranslation();
  const [setup, updateSetup] = useSetup('blindSetup');
  const memoriseMs = useSetting('memoriseSec') * 1000;
  return (
    <BoardSetupLayout
      title={t('modes.blind')}
      introduction={t('board.blindIntro')}
      preview={setup}
      onDeal={homeSlots =>
        navigation.navigate('BoardRun', {
          config: { ...setup, mode: 'blind', memoriseMs },
          homeSlots,
        })
      }
    >
      <MemoriseTimeRow />
      <CardsPerSideField
        value={setup.cardsPerSide}
        onChange={cardsPerSide => updateSetup({ cardsPerSide })}
      />
      <SegmentedField
        label={t('board.hide')}
        options={['all', 'own', 'opponent', 'quarter']}
        getOptionLabel={option => t(`board.hiddenSets.${option}`)}
        value={setup.hiddenSet}
        onChange={hiddenSet => updateSetup({ hiddenSet })}
      />
    </BoardSetupLayout>
  );
}

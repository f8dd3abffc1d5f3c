import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardSetupLayout } from '../../components/board/BoardSetupLayout';
import { SegmentedField } from '../../components/controls/SegmentedField';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { useSetup } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { CardsPerSideField } from './components/CardsPerSideField';

export function SimulatorSetupScreen({ navigation }: ScreenProps<'SimulatorSetup'>): ReactNode {
  const { t } = useTranslation();
  const [setup, updateSetup] = useSetup('simulatorSetup');
  return (
    <BoardSetupLayout
      title={t('modes.simulator')}
      introduction={t('board.simulatorIntro')}
      preview={{ cardsPerSide: setup.cardsPerSide }}
      onDeal={homeSlots =>
        navigation.navigate('BoardRun', { config: { ...setup, mode: 'simulator' }, homeSlots })
      }
    >
      <SwitchRow
        title={t('board.showKimariji')}
        description={t('board.showKimarijiDescription')}
        value={setup.showsKimariji}
        onChange={showsKimariji => updateSetup({ showsKimariji })}
      />
      <CardsPerSideField
        value={setup.cardsPerSide}
        onChange={cardsPerSide => updateSetup({ cardsPerSide })}
      />
      <SegmentedField
        label={t('board.reads')}
        options={[10, 25, 'untilClear']}
        getOptionLabel={option =>
          option === 'untilClear' ? t('board.untilClear') : String(option)
        }
        value={setup.readCount}
        onChange={readCount => updateSetup({ readCount })}
      />
    </BoardSetupLayout>
  );
}

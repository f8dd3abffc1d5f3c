import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainerConfig } from '../../domain/trainer/trainerSetup';
import { ActionButton } from '../controls/ActionButton';

export interface ResultActionsProps {
  repeatLabel?: string;
  onRepeat: () => void;
  /** A Trainer run on the cards that need work. It is the main action if it has any cards. */
  drill: { label: string; config: TrainerConfig };
}

export function ResultActions({ repeatLabel, onRepeat, drill }: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDrill = drill.config.cardIds.length > 0;
  return (
    <>
      <ActionButton
        variant={hasDrill ? 'secondary' : 'primary'}
        label={repeatLabel ?? t('result.runAgain')}
        onPress={onRepeat}
        className="flex-1"
      />
      {hasDrill && (
        <ActionButton
          label={drill.label}
          onPress={() => navigation.dispatch(StackActions.replace('TrainerRun', drill.config))}
          className="flex-1"
        />
      )}
    </>
  );
}

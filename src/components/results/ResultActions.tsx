import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainerConfig } from '../../domain/trainer/trainerSetup';
import { ActionButton } from '../controls/ActionButton';

export interface ResultActionsProps {
  repeatLabel?: string;
  onRepeat: () => void;
  /** A Trainer run on the missed or slow cards. It is the main action if it has any cards. */
  drill: { label: string; config: TrainerConfig };
  /** The main action if there is nothing to drill. */
  nextAction?: { label: string; onPress: () => void };
}

export function ResultActions({
  repeatLabel,
  onRepeat,
  drill,
  nextAction,
}: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drillAction = {
    label: drill.label,
    onPress: () => navigation.dispatch(StackActions.replace('TrainerRun', drill.config)),
  };
  const mainAction = drill.config.cardIds.length > 0 ? drillAction : nextAction;
  return (
    <>
      <ActionButton
        variant={mainAction ? 'secondary' : 'primary'}
        label={repeatLabel ?? t('result.runAgain')}
        onPress={onRepeat}
        className="flex-1"
      />
      {mainAction && <ActionButton {...mainAction} className="flex-[1.4]" />}
    </>
  );
}

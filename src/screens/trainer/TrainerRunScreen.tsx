import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/controls/ActionButton';
import { SessionLayout } from '../../components/session/SessionLayout';
import { useSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { KeyboardAnswerInput } from './components/KeyboardAnswerInput';
import { PadAnswerInput } from './components/PadAnswerInput';
import { QuestionCard } from './components/QuestionCard';
import { QuestionStatus } from './components/QuestionStatus';
import { useTrainerRun } from './useTrainerRun';

export function TrainerRunScreen(props: ScreenProps<'TrainerRun'>): ReactNode {
  const { t } = useTranslation();
  const { run, session, dispatch } = useTrainerRun(props);
  const { inputMethod } = useSetting('trainerSetup');
  const AnswerInput = inputMethod === 'pad' ? PadAnswerInput : KeyboardAnswerInput;
  const isRevealing = run.phase === 'revealing';

  function dispatchText(
    type: 'textChanged' | 'textSubmitted',
    text: string,
    timestamp?: number,
  ): void {
    // The input stays mounted during a pause, so a hardware keyboard can still reach it.
    if (!session.isPaused) dispatch({ type, text, atMs: session.getElapsedMs(timestamp) });
  }

  return (
    <SessionLayout
      session={session}
      questionIndex={run.questionIndex}
      questionCount={run.questionCardIds.length}
    >
      <QuestionCard run={run} prompt={props.route.params.prompt} />
      <QuestionStatus run={run} clock={session} />
      <AnswerInput
        resetCount={run.inputResetCount}
        isCorrect={run.phase === 'flashing'}
        isPaused={session.isPaused}
        onChangeText={(text, timestamp) => dispatchText('textChanged', text, timestamp)}
        onSubmitText={(text, timestamp) => dispatchText('textSubmitted', text, timestamp)}
      >
        <ActionButton
          variant={isRevealing ? 'primary' : 'secondary'}
          label={t(isRevealing ? 'common.next' : 'trainer.skip')}
          onPress={event =>
            dispatch({
              type: isRevealing ? 'advanced' : 'skipped',
              atMs: session.getElapsedMs(event.timeStamp),
            })
          }
          className="min-w-[84px]"
        />
      </AnswerInput>
    </SessionLayout>
  );
}

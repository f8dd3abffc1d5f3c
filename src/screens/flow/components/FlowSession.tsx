import { type Dispatch, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { SessionLayout } from '../../../components/session/SessionLayout';
import { getItemAt } from '../../../domain/collections/getItemAt';
import { getLeadMs } from '../../../domain/flow/flowResult';
import type { FlowEvent, FlowRun } from '../../../domain/flow/flowRun';
import { getFlowPlan, getFlowProgress } from '../../../domain/flow/flowSession';
import { useAnswerHaptics } from '../../../hooks/session/useAnswerHaptics';
import { useSession } from '../../../hooks/session/useSession';
import { useSessionTimeout } from '../../../hooks/session/useSessionTimeout';
import type { ScreenProps } from '../../../navigation/types';
import { FlowClock } from './FlowClock';
import { RevealControls, SayControls } from './FlowControls';
import { FlowOverlay } from './FlowOverlay';
import { FlowStack } from './FlowStack';
import { PreviousCard } from './PreviousCard';

interface Props extends ScreenProps<'FlowRun'> {
  run: FlowRun;
  dispatch: Dispatch<FlowEvent>;
}

export function FlowSession({ navigation, route, run, dispatch }: Props): ReactNode {
  const config = route.params;

  const session = useSession({
    plan: getFlowPlan(config),
    progress: getFlowProgress(run, config),
    onFinish: bestComparison =>
      navigation.replace('FlowResult', { config, answers: run.answers, bestComparison }),
  });
  const { getElapsedMs, previousBest } = session;

  useSessionTimeout(session, run.advanceAtMs, () => dispatch({ type: 'advanced' }));
  useAnswerHaptics(run.answers);

  const advanceCard = useCallback(
    (correct: boolean, timestamp?: number) =>
      dispatch({ type: 'cardAnswered', correct, atMs: getElapsedMs(timestamp) }),
    [dispatch, getElapsedMs],
  );
  const Controls = config.mode === 'say' ? SayControls : RevealControls;

  return (
    <SessionLayout session={session} questionIndex={run.cardIndex} questionCount={run.cards.length}>
      <View className="flex-1">
        {/* Mounted beneath the countdown, so that the first card is laid out before it appears. */}
        <View aria-hidden={run.phase !== 'running'} className="flex-1">
          <Controls cardId={getItemAt(run.cards, run.cardIndex).cardId} onAdvance={advanceCard}>
            <FlowClock
              clock={session}
              startedAtMs={run.startedAtMs}
              leadMs={getLeadMs(run.answers, previousBest?.splitsMs ?? [])}
            />
            <FlowStack
              run={run}
              clock={session}
              onCardShown={atMs => dispatch({ type: 'cardShown', atMs })}
            />
            <PreviousCard cardId={run.answers.at(-1)?.cardId} />
          </Controls>
        </View>
        {run.phase !== 'running' && <FlowOverlay run={run} clock={session} />}
      </View>
    </SessionLayout>
  );
}

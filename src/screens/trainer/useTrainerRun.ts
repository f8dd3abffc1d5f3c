import { type Dispatch, useReducer } from 'react';

import { createQuestions } from '../../domain/trainer/createQuestions';
import {
  createTrainerRun,
  getAutoAdvanceAtMs,
  reduceTrainerRun,
  type TrainerEvent,
  type TrainerRun,
} from '../../domain/trainer/trainerRun';
import {
  getTrainerPlan,
  getTrainerProgress,
  getTrainerTotalMs,
} from '../../domain/trainer/trainerSession';
import { useAnswerHaptics } from '../../hooks/session/useAnswerHaptics';
import { usePromptShown } from '../../hooks/session/usePromptShown';
import { type ActiveSession, useSession } from '../../hooks/session/useSession';
import { useSessionTimeout } from '../../hooks/session/useSessionTimeout';
import { useRandom } from '../../hooks/useRandom';
import type { ScreenProps } from '../../navigation/types';

interface TrainerController {
  readonly run: TrainerRun;
  readonly session: ActiveSession;
  readonly dispatch: Dispatch<TrainerEvent>;
}

export function useTrainerRun({ navigation, route }: ScreenProps<'TrainerRun'>): TrainerController {
  const config = route.params;
  const random = useRandom();
  const [run, dispatch] = useReducer(reduceTrainerRun, null, () =>
    createTrainerRun(createQuestions(config, random)),
  );

  const session = useSession({
    plan: getTrainerPlan(config),
    progress: getTrainerProgress(run, config),
    onFinish: bestComparison =>
      navigation.replace('TrainerResult', {
        config,
        answers: run.answers,
        totalMs: getTrainerTotalMs(run),
        bestComparison,
      }),
  });

  usePromptShown(session, run.phase === 'asking' ? run.questionIndex : null, atMs =>
    dispatch({ type: 'promptShown', atMs }),
  );
  useSessionTimeout(session, getAutoAdvanceAtMs(run), atMs => dispatch({ type: 'advanced', atMs }));
  useAnswerHaptics(run.answers, run.wrongSubmits);

  return { run, session, dispatch };
}

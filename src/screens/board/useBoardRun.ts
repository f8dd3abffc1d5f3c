import { useCallback, useReducer } from 'react';

import type { BoardPosition } from '../../domain/board/board';
import { type BoardRun, reduceBoardRun } from '../../domain/board/boardRun';
import { getBoardPlan, getBoardProgress } from '../../domain/board/boardSession';
import { createBoardRun } from '../../domain/board/createBoardRun';
import { useAnswerHaptics } from '../../hooks/session/useAnswerHaptics';
import { usePromptShown } from '../../hooks/session/usePromptShown';
import { type ActiveSession, useSession } from '../../hooks/session/useSession';
import { useSessionTimeout } from '../../hooks/session/useSessionTimeout';
import { useRandom } from '../../hooks/useRandom';
import type { ScreenProps } from '../../navigation/types';

export interface BoardController {
  readonly run: BoardRun;
  readonly session: ActiveSession;
  /** `touchedCardId` is `null` for "No card". */
  readonly submitAnswer: (touchedCardId: number | null, timestamp?: number) => void;
  readonly moveCard: (cardId: number, position: BoardPosition) => void;
  readonly advanceRun: () => void;
  readonly redealBoard: () => void;
}

export function useBoardRun({ navigation, route }: ScreenProps<'BoardRun'>): BoardController {
  const { config, homeSlots } = route.params;
  const random = useRandom();
  const [run, dispatch] = useReducer(reduceBoardRun, null, () =>
    createBoardRun(config, homeSlots, random, 0),
  );

  const session = useSession({
    plan: getBoardPlan(run),
    progress: getBoardProgress(run),
    onFinish: () => navigation.replace('BoardResult', { config, homeSlots, answers: run.answers }),
  });
  const { getElapsedMs } = session;

  useSessionTimeout(session, run.advanceAtMs, atMs => dispatch({ type: 'advanced', atMs }));
  usePromptShown(session, run.phase === 'reading' ? run.readIndex : null, atMs =>
    dispatch({ type: 'promptShown', atMs }),
  );
  useAnswerHaptics(run.answers);

  return {
    run,
    session,
    submitAnswer: useCallback(
      (touchedCardId, timestamp) =>
        dispatch({ type: 'answered', touchedCardId, atMs: getElapsedMs(timestamp) }),
      [getElapsedMs],
    ),
    moveCard: useCallback(
      (cardId, position) => dispatch({ type: 'cardMoved', cardId, position }),
      [],
    ),
    advanceRun: () => dispatch({ type: 'advanced', atMs: getElapsedMs() }),
    redealBoard: () =>
      dispatch({ type: 'redealt', run: createBoardRun(config, homeSlots, random, getElapsedMs()) }),
  };
}

import { type ReactNode, useCallback, useReducer } from 'react';

import { Board } from '../../components/board/Board';
import { BoardScreenLayout } from '../../components/board/BoardScreenLayout';
import type { BoardPosition } from '../../domain/board/board';
import { createMatchReview } from '../../domain/practiceMatch/createMatchReview';
import { getCardMark } from '../../domain/practiceMatch/getCardMark';
import { createPracticeMatch } from '../../domain/practiceMatch/PracticeMatch';
import {
  getPracticeMatchPlan,
  getPracticeMatchProgress,
} from '../../domain/practiceMatch/practiceMatchSession';
import {
  canArrangeOwnCards,
  reducePracticeMatch,
} from '../../domain/practiceMatch/reducePracticeMatch';
import { useAnswerHaptics } from '../../hooks/session/useAnswerHaptics';
import { usePromptShown } from '../../hooks/session/usePromptShown';
import { useSession } from '../../hooks/session/useSession';
import { useSessionTimeout } from '../../hooks/session/useSessionTimeout';
import { useRandom } from '../../hooks/useRandom';
import type { ScreenProps } from '../../navigation/types';
import { CardCounts } from './components/CardCounts';
import { PracticeMatchAction } from './components/PracticeMatchAction';
import { PracticeMatchPrompt } from './components/PracticeMatchPrompt';

export function PracticeMatchScreen({
  navigation,
  route,
}: ScreenProps<'PracticeMatch'>): ReactNode {
  const { setup, homeSlots } = route.params;
  const random = useRandom();
  const [match, dispatch] = useReducer(reducePracticeMatch, null, () =>
    createPracticeMatch(setup, homeSlots, random),
  );

  const session = useSession({
    plan: getPracticeMatchPlan(match),
    progress: getPracticeMatchProgress(match),
    onFinish: () =>
      navigation.replace('PracticeMatchReview', {
        setup,
        homeSlots,
        review: createMatchReview(match),
      }),
  });
  const { getElapsedMs } = session;

  useSessionTimeout(session, match.advanceAtMs, atMs => dispatch({ type: 'advanced', atMs }));
  usePromptShown(session, match.phase === 'reading' ? match.readIndex : null, atMs =>
    dispatch({ type: 'readingShown', atMs }),
  );
  useAnswerHaptics(match.answers);

  const touchCard = useCallback(
    (cardId: number, timestamp?: number) =>
      dispatch({ type: 'cardTouched', cardId, atMs: getElapsedMs(timestamp) }),
    [getElapsedMs],
  );
  const moveCard = useCallback(
    (cardId: number, position: BoardPosition) => dispatch({ type: 'cardMoved', cardId, position }),
    [],
  );

  return (
    <BoardScreenLayout
      session={session}
      title={`${match.readIndex + 1} / ${match.reads.length}`}
      board={
        <Board
          cards={match.board}
          getAppearance={cardId => ({ mark: getCardMark(match, cardId) })}
          movableCards={canArrangeOwnCards(match) ? 'own' : 'none'}
          onTouchCard={touchCard}
          onMoveCard={moveCard}
        />
      }
      prompt={<PracticeMatchPrompt match={match} clock={session} />}
      status={<CardCounts board={match.board} />}
      actions={
        <PracticeMatchAction
          match={match}
          onRead={() => dispatch({ type: 'readRequested', atMs: getElapsedMs() })}
          onSend={() => dispatch({ type: 'sendConfirmed', atMs: getElapsedMs() })}
        />
      }
    />
  );
}

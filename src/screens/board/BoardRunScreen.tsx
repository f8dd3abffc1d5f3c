import type { ReactNode } from 'react';

import { Board } from '../../components/board/Board';
import { BoardScreenLayout } from '../../components/board/BoardScreenLayout';
import { canArrangeCards } from '../../domain/board/boardRun';
import { getCardAppearance } from '../../domain/board/cardAppearance';
import type { ScreenProps } from '../../navigation/types';
import { AnswerStatus } from './components/AnswerStatus';
import { BoardActions } from './components/BoardActions';
import { BoardPrompt } from './components/BoardPrompt';
import { useBoardRun } from './useBoardRun';

/** The Simulator and Blind Mode. */
export function BoardRunScreen(props: ScreenProps<'BoardRun'>): ReactNode {
  const { config } = props.route.params;
  const controller = useBoardRun(props);
  const { run, session } = controller;

  return (
    <BoardScreenLayout
      session={session}
      title={`${run.readIndex + 1} / ${run.readingOrder.length}`}
      board={
        <Board
          cards={run.board}
          getAppearance={cardId => getCardAppearance(run, cardId)}
          movableCards={canArrangeCards(run) ? 'all' : 'none'}
          showsKimariji={config.mode === 'simulator' && config.showsKimariji}
          onTouchCard={controller.submitAnswer}
          onMoveCard={controller.moveCard}
        />
      }
      prompt={<BoardPrompt run={run} config={config} clock={session} />}
      status={run.phase !== 'preparing' && <AnswerStatus answer={run.answers[run.readIndex]} />}
      actions={<BoardActions {...controller} />}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/controls/ActionButton';
import { TouchDownButton } from '../../../components/controls/TouchDownButton';
import { isLastRead } from '../../../domain/board/boardRun';
import type { BoardController } from '../useBoardRun';

export function BoardActions({
  run,
  advanceRun,
  redealBoard,
  submitAnswer,
}: BoardController): ReactNode {
  const { t } = useTranslation();

  if (run.phase === 'preparing') {
    return (
      <>
        <ActionButton variant="secondary" label={t('board.redeal')} onPress={redealBoard} />
        <ActionButton
          label={t(run.mode === 'blind' ? 'board.ready' : 'board.read')}
          onPress={advanceRun}
        />
      </>
    );
  }
  if (run.phase === 'waiting' && run.advanceAtMs === null)
    return <ActionButton label={t('board.read')} onPress={advanceRun} />;
  if (run.phase === 'feedback' && run.advanceAtMs === null) {
    return (
      <ActionButton
        label={t(isLastRead(run) ? 'result.seeResult' : 'common.next')}
        onPress={advanceRun}
      />
    );
  }
  // Blind reads only cards that are on the board.
  if (run.mode === 'blind') return null;
  return (
    <TouchDownButton
      variant="secondary"
      label={t('board.noCard')}
      onTouchDown={timestamp => submitAnswer(null, timestamp)}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/controls/ActionButton';
import type { PracticeMatch } from '../../../domain/practiceMatch/PracticeMatch';
import { ResolutionStatus } from './ResolutionStatus';

interface Props {
  match: PracticeMatch;
  onRead: () => void;
  onSend: () => void;
}

/** The button that the match waits for or, while it needs none, the outcome of the read. */
export function PracticeMatchAction({ match, onRead, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const record = match.records[match.readIndex];
  if (match.phase === 'memorising')
    return <ActionButton label={t('common.start')} onPress={onRead} />;
  if (match.phase === 'arranging') return <ActionButton label={t('board.read')} onPress={onRead} />;
  if (match.phase === 'sending')
    return (
      <ActionButton
        label={t('practice.send')}
        disabled={match.selectedCardId === null}
        onPress={onSend}
      />
    );
  return record && <ResolutionStatus record={record} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelHint } from '../../../components/board/PanelHint';
import { CountdownRing } from '../../../components/session/CountdownRing';
import { joinKimariji } from '../../../domain/cards/cardText';
import { getCard } from '../../../domain/cards/deck';
import { MEMORISE_MS, type PracticeMatch } from '../../../domain/practiceMatch/PracticeMatch';
import { getReceivedCardIds } from '../../../domain/practiceMatch/sending';
import type { SessionClock } from '../../../hooks/session/useSessionClock';
import { Reader } from './Reader';

interface Props {
  match: PracticeMatch;
  clock: SessionClock;
}

export function PracticeMatchPrompt({ match, clock }: Props): ReactNode {
  const { t } = useTranslation();

  if (match.phase === 'memorising') {
    return (
      <View className="items-center gap-2">
        <CountdownRing clock={clock} endsAtMs={MEMORISE_MS} durationMs={MEMORISE_MS} size={88} />
        <PanelHint text={t('practice.memoriseHint')} />
      </View>
    );
  }
  if (match.phase === 'arranging') {
    const cards = joinKimariji(getReceivedCardIds(match).map(getCard));
    return <PanelHint text={cards ? t('practice.received', { cards }) : t('board.arrangeHint')} />;
  }
  if (match.phase === 'sending')
    return <PanelHint text={t('practice.chooseCard', { count: match.pendingSendCount })} />;
  return <Reader match={match} clock={clock} />;
}

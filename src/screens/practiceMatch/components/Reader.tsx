import { type ReactNode, useState } from 'react';

import { ReadingText } from '../../../components/board/ReadingText';
import { KIMARIJI_LENGTHS } from '../../../domain/cards/Card';
import { getReading } from '../../../domain/cards/cardText';
import { getCard } from '../../../domain/cards/deck';
import { getCurrentRead, type PracticeMatch } from '../../../domain/practiceMatch/PracticeMatch';
import type { SessionClock } from '../../../hooks/session/useSessionClock';
import { useSessionTimeout } from '../../../hooks/session/useSessionTimeout';

const MAX_KANA_COUNT = KIMARIJI_LENGTHS.length;

interface Props {
  match: PracticeMatch;
  clock: SessionClock;
}

/** Shows the reading one kana at a time. The count is local, so a kana does not render the board. */
export function Reader({ match, clock }: Props): ReactNode {
  const { phase, readIndex, shownAtMs, kanaIntervalMs } = match;
  const [progress, setProgress] = useState({ readIndex, kanaCount: 1 });
  const kanaCount = progress.readIndex === readIndex ? progress.kanaCount : 1;
  const nextKanaAtMs =
    shownAtMs !== null && kanaCount < MAX_KANA_COUNT
      ? shownAtMs + kanaCount * kanaIntervalMs
      : null;
  useSessionTimeout(clock, nextKanaAtMs, () =>
    setProgress({ readIndex, kanaCount: kanaCount + 1 }),
  );

  // A resolved read shows its current kimariji.
  const visibleCount = match.records[readIndex]?.kimarijiLength ?? kanaCount;
  const text =
    phase === 'silence'
      ? ''
      : getReading(getCard(getCurrentRead(match).cardId)).slice(0, visibleCount);
  return <ReadingText text={text} reservedLength={MAX_KANA_COUNT} />;
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getCard } from '../../domain/cards/deck';
import type { Answer } from '../../domain/sessions/Attempt';
import { CardLinkRow } from '../cards/CardLinkRow';
import { Badge } from '../feedback/Badge';
import { Meter } from '../metrics/Meter';
import { Seconds } from '../metrics/Quantity';
import { ThemedText } from '../ThemedText';

interface Props {
  answers: readonly Answer[];
  /** Shown instead of a time for an incorrect answer. */
  missLabel: string;
  /** Scrolls with the list. */
  header: ReactElement;
}

export function AnswerList({ answers, missLabel, header }: Props): ReactNode {
  const { t } = useTranslation();
  const slowestMs = Math.max(
    1,
    ...answers.filter(answer => answer.correct).map(answer => answer.reactionMs ?? 0),
  );
  return (
    <FlatList
      data={answers}
      ListHeaderComponent={header}
      contentContainerClassName="px-gutter pb-6"
      renderItem={({ item: { cardId, correct, reactionMs, wrongSubmits } }) => (
        <CardLinkRow card={getCard(cardId)}>
          {wrongSubmits > 0 && (
            <ThemedText variant="caption" color="destructive">
              {t('trainer.wrongCount', { count: wrongSubmits })}
            </ThemedText>
          )}
          {correct ? (
            <>
              <Meter tone="neutral" ratio={(reactionMs ?? 0) / slowestMs} className="w-1/5" />
              <Seconds durationMs={reactionMs} />
            </>
          ) : (
            <Badge color="destructive" label={missLabel} />
          )}
        </CardLinkRow>
      )}
    />
  );
}

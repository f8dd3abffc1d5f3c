import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadOutcome } from '../../../components/board/ReadOutcome';
import { CardFace } from '../../../components/cards/CardFace';
import { CardSummary } from '../../../components/cards/CardRow';
import { DecidingKanaText } from '../../../components/cards/DecidingKanaText';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ROW_CLASS } from '../../../components/controls/RowText';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ThemedText } from '../../../components/ThemedText';
import type { ChangeQuestion } from '../../../domain/kimarijiChange/createChangeQuestions';

interface Props {
  question: ChangeQuestion;
  onNext: () => void;
}

export function ConflictExplanation({ question, onNext }: Props): ReactNode {
  const { t } = useTranslation();
  const { card, currentKimariji, conflictingCards } = question;
  return (
    <>
      <ScrollContent>
        <View accessible role="alert" className="my-5 flex-row items-center gap-5">
          <CardFace card={card} face="torifuda" width={88} />
          <View className="gap-1">
            <ReadOutcome isSuccess={false} label={t('board.miss')} />
            <ThemedText variant="footnote" color="mutedForeground" className="mt-2">
              {t('change.currentKimariji')}
            </ThemedText>
            <DecidingKanaText kimariji={currentKimariji} />
          </View>
        </View>
        <ThemedText>
          {conflictingCards.length > 0
            ? t('change.conflicts', { opening: currentKimariji.slice(0, -1) })
            : t('change.noConflicts', { opening: currentKimariji })}
        </ThemedText>
        {conflictingCards.map(conflictingCard => (
          <View key={conflictingCard.id} accessible className={ROW_CLASS}>
            <CardSummary card={conflictingCard} />
          </View>
        ))}
      </ScrollContent>
      <ActionButton label={t('common.next')} onPress={onNext} className="mx-gutter my-3" />
    </>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadOutcome } from '../../../components/board/ReadOutcome';
import { TouchDownTarget } from '../../../components/controls/TouchDownTarget';
import { ThemedText } from '../../../components/ThemedText';
import { KIMARIJI_LENGTHS } from '../../../domain/cards/Card';
import { getReading } from '../../../domain/cards/cardText';
import type { ChangeQuestion } from '../../../domain/kimarijiChange/createChangeQuestions';

interface Props {
  question: ChangeQuestion;
  isAnswered: boolean;
  onChoose: (kimariji: string, timestamp?: number) => void;
}

/** Always offers six kana, so that their number does not reveal the card's full kimariji. */
export function KanaChoices({ question, isAnswered, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="mb-3 items-center">
        {isAnswered ? (
          <ReadOutcome isSuccess label={t('result.correct')} />
        ) : (
          <ThemedText variant="label">{t('change.question')}</ThemedText>
        )}
      </View>
      <View className="flex-row gap-1.5">
        {KIMARIJI_LENGTHS.map(length => {
          const kimariji = getReading(question.card).slice(0, length);
          const isHighlighted = isAnswered && length <= question.currentKimariji.length;
          return (
            <TouchDownTarget
              key={length}
              label={t('change.chooseKana', { kimariji })}
              onTouchDown={timestamp => onChoose(kimariji, timestamp)}
              className={clsx(
                'h-[68px] flex-1 items-center justify-center rounded-button',
                isHighlighted ? 'bg-primary' : 'bg-muted',
              )}
            >
              <ThemedText
                variant="verseLarge"
                color={isHighlighted ? 'primaryForeground' : 'foreground'}
              >
                {kimariji.slice(-1)}
              </ThemedText>
            </TouchDownTarget>
          );
        })}
      </View>
    </>
  );
}

import without from 'lodash-es/without';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedbackPressable } from '../../../components/controls/FeedbackPressable';
import { TextButton } from '../../../components/controls/TextButton';
import { FieldError } from '../../../components/forms/FieldError';
import { Section } from '../../../components/layout/Section';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { sortByCustomOrder } from '../../../domain/cards/customOrder';
import { getCard } from '../../../domain/cards/deck';
import { getOverlappingCardIds } from '../../../domain/matches/Match';
import { useCardPicker } from '../../../hooks/useCardPicker';
import { formatOverlap } from '../formatOverlap';
import type { MatchControl } from '../MatchControl';

interface CardListProps {
  title: string;
  chooseLabel: string;
  cardIds: number[];
  overlappingIds: readonly number[];
  onChange: (cardIds: number[]) => void;
}

function CardList({
  title,
  chooseLabel,
  cardIds,
  overlappingIds,
  onChange,
}: CardListProps): ReactNode {
  const { t } = useTranslation();
  const { openPicker } = useCardPicker();
  return (
    <Section
      title={title}
      action={
        <TextButton
          label={t('matches.choose')}
          accessibilityLabel={chooseLabel}
          onPress={() => openPicker({ selectedIds: cardIds }, onChange)}
        />
      }
    >
      <View className="flex-row flex-wrap gap-1.5">
        {cardIds.length === 0 && (
          <ThemedText color="mutedForeground">{t('matches.noCards')}</ThemedText>
        )}
        {sortByCustomOrder(cardIds.map(getCard)).map(({ id, kimariji }) => (
          <FeedbackPressable
            key={id}
            aria-label={t('matches.removeCard', { kimariji, list: title })}
            onPress={() => onChange(without(cardIds, id))}
            className="min-h-11 flex-row items-center gap-1.5 rounded-input bg-muted pl-3 pr-2"
          >
            <ThemedText
              variant="verseSmall"
              color={overlappingIds.includes(id) ? 'destructive' : 'foreground'}
            >
              {kimariji}
            </ThemedText>
            <ThemedIcon icon={X} color="mutedForeground" size={16} />
          </FeedbackPressable>
        ))}
      </View>
    </Section>
  );
}

export function CardListFields({ control }: { control: MatchControl }): ReactNode {
  const { t } = useTranslation();
  const { field: takenField } = useController({ control, name: 'takenIds' });
  const { field: lostField } = useController({ control, name: 'lostIds' });
  const overlappingIds = getOverlappingCardIds({
    takenIds: takenField.value,
    lostIds: lostField.value,
  });
  return (
    <>
      <CardList
        title={t('matches.takenCards')}
        chooseLabel={t('matches.chooseTaken')}
        cardIds={takenField.value}
        overlappingIds={overlappingIds}
        onChange={takenField.onChange}
      />
      <CardList
        title={t('matches.lostCards')}
        chooseLabel={t('matches.chooseLost')}
        cardIds={lostField.value}
        overlappingIds={overlappingIds}
        onChange={lostField.onChange}
      />
      {overlappingIds.length > 0 && <FieldError message={formatOverlap(t, overlappingIds)} />}
    </>
  );
}

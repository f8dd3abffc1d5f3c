import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Card } from '../../domain/cards/Card';
import { Torifuda } from './Torifuda';
import { Yomifuda } from './Yomifuda';

interface Props {
  card: Card;
  face: 'torifuda' | 'upperVerse';
  width: number;
  isInverted?: boolean;
}

/** A card whose printed text screen readers announce. */
export const CardFace = memo(function CardFace({
  card,
  face,
  width,
  isInverted,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isTorifuda = face === 'torifuda';
  const label = isTorifuda
    ? t('cards.torifudaLabel', { text: card.torifudaText })
    : t('cards.yomifudaLabel', { text: card.upperVerse });
  return (
    <View accessible role="img" aria-label={label}>
      {isTorifuda ? (
        <Torifuda card={card} width={width} isInverted={isInverted} />
      ) : (
        <Yomifuda card={card} width={width} />
      )}
    </View>
  );
});

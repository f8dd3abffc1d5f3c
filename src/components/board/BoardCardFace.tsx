import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CardAppearance, CardMark } from '../../domain/board/cardAppearance';
import type { Card } from '../../domain/cards/Card';
import { CardFrame } from '../cards/CardFrame';
import { Torifuda } from '../cards/Torifuda';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

const MARK_CLASSES: Record<CardMark, string> = {
  raised: '-inset-0.5 border-[3px] border-primary',
  wrong: '-inset-0.5 border-[3px] border-destructive',
  received: '-inset-0.5 border-[3px] border-dashed border-primary',
  overflow: '-inset-0.5 border-2 border-dashed border-foreground',
};

/** Covers the end of the columns, because players recognise a card by their start. */
function KimarijiOverlay({
  card,
  width,
  isInverted,
}: Pick<Props, 'card' | 'width' | 'isInverted'>): ReactNode {
  const fontSize = width * 0.3;
  return (
    <View
      className={clsx(
        'absolute inset-x-0 rounded-sm bg-primary py-px',
        isInverted ? 'top-0' : 'bottom-0',
      )}
    >
      <ThemedText
        variant="label"
        color="primaryForeground"
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {card.kimariji}
      </ThemedText>
    </View>
  );
}

interface Props extends CardAppearance {
  card: Card;
  width: number;
  isInverted: boolean;
  showsKimariji: boolean;
}

export function BoardCardFace({
  card,
  width,
  isInverted,
  showsKimariji,
  isFaceDown,
  mark,
}: Props): ReactNode {
  if (isFaceDown) return <CardFrame width={width} />;
  return (
    <>
      <Torifuda card={card} width={width} isInverted={isInverted} />
      {showsKimariji && <KimarijiOverlay card={card} width={width} isInverted={isInverted} />}
      {mark && <View className={clsx('absolute rounded', MARK_CLASSES[mark])} />}
      {mark === 'wrong' && (
        <View className="absolute -left-1 -top-1 rounded-full bg-destructive p-0.5">
          <ThemedIcon icon={X} color="background" size={12} />
        </View>
      )}
    </>
  );
}

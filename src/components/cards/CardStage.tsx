import clamp from 'lodash-es/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_ASPECT_RATIO } from '../../domain/cards/Card';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

const MIN_CARD_WIDTH = 60;
const MAX_CARD_WIDTH = 400;

interface Props {
  renderCard: (cardWidth: number) => ReactNode;
}

/** Fills the free space of a column and centres the largest card that fits it. */
export function CardStage({ renderCard }: Props): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const fittingWidth = size ? Math.min(size.width, size.height * CARD_ASPECT_RATIO) : 0;
  const cardWidth = Math.floor(clamp(fittingWidth, MIN_CARD_WIDTH, MAX_CARD_WIDTH));
  return (
    <View className="flex-1" onLayout={handleLayout}>
      {/* Absolute, so that the card's size does not feed back into the measured size. */}
      <View className="absolute inset-0 items-center justify-center">{renderCard(cardWidth)}</View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCard } from '../../domain/cards/deck';
import { SHADOWS } from '../../theme/tokens';
import { CardFrame } from '../cards/CardFrame';
import { Torifuda } from '../cards/Torifuda';
import { ActionButton } from '../controls/ActionButton';
import { ThemedText } from '../ThemedText';

const ILLUSTRATION_CARD_ID = 87;

interface Props {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Draws the illustration face down, which needs no card data. */
  isError?: boolean;
}

export function EmptyState({ title, message, action, isError = false }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center px-gutter py-8">
      <View className="mb-8 w-48 items-center">
        <View className="absolute left-3 top-4 -rotate-12 opacity-25">
          <CardFrame width={84} />
        </View>
        <View className="absolute right-3 top-4 rotate-12 opacity-25">
          <CardFrame width={84} />
        </View>
        <View style={SHADOWS.card}>
          {isError ? (
            <CardFrame width={92} />
          ) : (
            <Torifuda card={getCard(ILLUSTRATION_CARD_ID)} width={92} />
          )}
        </View>
      </View>
      <ThemedText role="heading" variant="screenTitle" className="max-w-[270px] text-center">
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="mutedForeground" className="mt-2 max-w-80 text-center">
          {message}
        </ThemedText>
      )}
      {action && <ActionButton {...action} className="mt-6 min-w-48" />}
    </View>
  );
}

import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { CardFace } from '../../../components/cards/CardFace';
import { getCard } from '../../../domain/cards/deck';
import type { FlowRun } from '../../../domain/flow/flowRun';
import { usePromptShown } from '../../../hooks/session/usePromptShown';
import type { SessionClock } from '../../../hooks/session/useSessionClock';

/** The index of the card to show. It is ahead of `run.cardIndex` until the deferred render. */
export const CardIndexContext = createContext(0);

export interface CardLayersProps {
  run: FlowRun;
  clock: SessionClock;
  onCardShown: (atMs: number) => void;
}

/**
 * Double-buffers the cards. A tap only swaps the visibility of two layers, and the hidden layer
 * lays out the following card in the deferred render.
 */
export function CardLayers({
  run,
  clock,
  onCardShown,
  width,
}: CardLayersProps & { width: number }): ReactNode {
  const cardIndex = use(CardIndexContext);
  const hiddenIndex = cardIndex === run.cardIndex ? cardIndex + 1 : cardIndex - 1;
  usePromptShown(clock, run.phase === 'running' ? cardIndex : null, onCardShown);

  return [0, 1].map(layerIndex => {
    const isVisible = cardIndex % 2 === layerIndex;
    const flowCard = run.cards[isVisible ? cardIndex : hiddenIndex];
    return (
      <View
        key={layerIndex}
        collapsable={false}
        aria-hidden={!isVisible}
        className={isVisible ? 'absolute' : 'absolute opacity-0'}
      >
        {flowCard && (
          <CardFace
            card={getCard(flowCard.cardId)}
            face="torifuda"
            width={width}
            isInverted={flowCard.isInverted}
          />
        )}
      </View>
    );
  });
}

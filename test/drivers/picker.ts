import { screen } from '@testing-library/react-native';

import { getCard } from '../../src/domain/cards/deck';
import { fillField, press } from './common';

/** Returns the number of each card row on the screen, in order. */
export function getListedCardIds() {
  return screen.queryAllByText(/^\d+ · /).map(text => parseInt(text.props.children as string, 10));
}

/** Toggles `cardIds` in the open Picker and confirms. */
export async function pickCards(cardIds: number[]) {
  for (const cardId of cardIds) {
    await fillField('Search cards', getCard(cardId).kimariji);
    await press(new RegExp(`^${cardId} · `), 'checkbox');
  }
  await press(/^Use \d+ card/);
}

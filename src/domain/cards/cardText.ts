import { toRomaji } from 'wanakana';

import type { Card } from './Card';

export const TORIFUDA_COLUMN_LENGTH = 5;

export function getKimarijiSpellings(card: Card): string[] {
  return [card.kimariji, card.kimarijiReading, ...card.kimarijiAliases];
}

export function getKimarijiRomaji(card: Card): string {
  return toRomaji(card.kimarijiReading);
}

export function getFirstLine({ upperVerse }: Card): string {
  return upperVerse.slice(0, upperVerse.indexOf(' '));
}

/** Returns the kana of the upper verse in the order a reader sounds them, without spaces. */
export function getReading(card: Card): string {
  return card.upperVerseReading.replaceAll(' ', '');
}

export function joinKimariji(cards: readonly Card[]): string {
  return cards.map(card => card.kimariji).join('・');
}

/** Returns the first printed column. */
export function getTorifudaOpening(card: Card): string {
  return card.torifudaText.slice(0, TORIFUDA_COLUMN_LENGTH);
}

export function getTorifudaOpeningRomaji(card: Card): string {
  return toRomaji(getTorifudaOpening(card));
}

/** Returns the three printed columns in reading order, right to left. */
export function getTorifudaColumns({ torifudaText }: Card): string[] {
  return [
    torifudaText.slice(0, TORIFUDA_COLUMN_LENGTH),
    torifudaText.slice(TORIFUDA_COLUMN_LENGTH, 2 * TORIFUDA_COLUMN_LENGTH),
    torifudaText.slice(2 * TORIFUDA_COLUMN_LENGTH),
  ];
}

import { toHiragana } from 'wanakana';

const SPACES_AND_VOICING_MARKS = /[\s\u3099\u309a]/g;
const OBSOLETE_KANA: Record<string, string> = { ゐ: 'い', ゑ: 'え', を: 'お' };
const NON_INITIAL_KANA: Record<string, string> = {
  ...OBSOLETE_KANA,
  は: 'わ',
  ひ: 'い',
  ふ: 'う',
  へ: 'え',
  ほ: 'お',
};

/** The part of `normalizeKana` that the card data needs, which has no katakana or romaji. */
export function normalizeHiragana(text: string): string {
  const unvoicedText = text.normalize('NFD').replace(SPACES_AND_VOICING_MARKS, '');
  return Array.from(unvoicedText, (kana, index) => {
    const replacements = index === 0 ? OBSOLETE_KANA : NON_INITIAL_KANA;
    return replacements[kana] ?? kana;
  }).join('');
}

/**
 * Maps katakana, romaji, voiced kana and historical spellings to one comparable form.
 * The result does not identify a card: おく (5) and をぐ (26) both become おく.
 */
export function normalizeKana(text: string): string {
  return normalizeHiragana(toHiragana(text.normalize('NFKC'), { useObsoleteKana: true }));
}

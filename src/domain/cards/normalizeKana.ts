import { toHiragana } from 'wanakana';

const COMBINING_VOICING_MARKS = /[\u3099\u309a]/g;
const OBSOLETE_KANA: Record<string, string> = { ゐ: 'い', ゑ: 'え', を: 'お' };
const NON_INITIAL_KANA: Record<string, string> = {
  ...OBSOLETE_KANA,
  は: 'わ',
  ひ: 'い',
  ふ: 'う',
  へ: 'え',
  ほ: 'お',
};

/**
 * Maps katakana, romaji, voiced kana and historical spellings to one comparable form.
 * The result does not identify a card: おく (5) and をぐ (26) both become おく.
 */
export function normalizeKana(text: string): string {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');
  const unvoicedText = toHiragana(compactText, { useObsoleteKana: true })
    .normalize('NFD')
    .replace(COMBINING_VOICING_MARKS, '');
  return Array.from(unvoicedText, (kana, index) => {
    const replacements = index === 0 ? OBSOLETE_KANA : NON_INITIAL_KANA;
    return replacements[kana] ?? kana;
  }).join('');
}

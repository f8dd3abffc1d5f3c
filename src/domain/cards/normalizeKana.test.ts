import fc from 'fast-check';
import { toKatakana } from 'wanakana';

import { normalizeKana } from './normalizeKana';

const hiraganaText = fc.string({
  unit: fc.constantFrom(
    ...'あいうえおかがきぎさざしじたぢつづなはばぱひびふぶへべほぽまやゆよらわゐゑをん ',
  ),
});

it.each([
  ['katakana', 'アキノ', 'あきの'],
  ['half-width katakana', 'ｱｲ', 'あい'],
  ['half-width voiced katakana', 'ｶﾞ', 'か'],
  ['romaji', 'ai', 'あい'],
  ['upper-case romaji', 'AI', 'あい'],
  ['full-width romaji', 'ａｉ', 'あい'],
  ['full-width digits', '２６', '26'],
  ['spaces', ' あ\u3000き の ', 'あきの'],
  ['voiced kana', 'がぎ', 'かき'],
  ['semi-voiced kana', 'ぱ', 'は'],
  ['a separate voicing mark', 'か゛', 'か'],
  ['obsolete kana', 'ゐゑを', 'いえお'],
  ['non-initial は-row kana', 'あはひふへほ', 'あわいうえお'],
  ['an initial は-row kana', 'ひさ', 'ひさ'],
])('normalizes %s: %s to %s', (_, text, expected) => {
  expect(normalizeKana(text)).toBe(expected);
});

it('is idempotent', () => {
  fc.assert(
    fc.property(hiraganaText, text => {
      expect(normalizeKana(normalizeKana(text))).toBe(normalizeKana(text));
    }),
    { seed: 1 },
  );
});

it('gives the same result for hiragana, katakana and decomposed text', () => {
  fc.assert(
    fc.property(hiraganaText, text => {
      expect(normalizeKana(toKatakana(text))).toBe(normalizeKana(text));
      expect(normalizeKana(text.normalize('NFD'))).toBe(normalizeKana(text));
    }),
    { seed: 1 },
  );
});

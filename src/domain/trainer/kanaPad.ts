import { getItemAt } from '../collections/getItemAt';

export const FLICK_DIRECTIONS = ['center', 'left', 'up', 'right', 'down'] as const;

export type FlickDirection = (typeof FLICK_DIRECTIONS)[number];

export type KanaKey = { readonly center: string } & Partial<Record<FlickDirection, string>>;

export type PadKey = KanaKey | 'voicing' | 'backspace';

export const PAD_COLUMN_COUNT = 3;
export const PAD_ROW_COUNT = 4;

const MIN_FLICK_DISTANCE = 16;
const VOICING_MARKS = ['', '\u3099', '\u309a'];

/** The standard Japanese 12-key layout, row by row. */
export const PAD_KEYS: readonly PadKey[] = [
  { center: 'あ', left: 'い', up: 'う', right: 'え', down: 'お' },
  { center: 'か', left: 'き', up: 'く', right: 'け', down: 'こ' },
  { center: 'さ', left: 'し', up: 'す', right: 'せ', down: 'そ' },
  { center: 'た', left: 'ち', up: 'つ', right: 'て', down: 'と' },
  { center: 'な', left: 'に', up: 'ぬ', right: 'ね', down: 'の' },
  { center: 'は', left: 'ひ', up: 'ふ', right: 'へ', down: 'ほ' },
  { center: 'ま', left: 'み', up: 'む', right: 'め', down: 'も' },
  { center: 'や', up: 'ゆ', down: 'よ' },
  { center: 'ら', left: 'り', up: 'る', right: 'れ', down: 'ろ' },
  'voicing',
  { center: 'わ', left: 'を', up: 'ん', right: 'ー' },
  'backspace',
];

export function getFlickDirection(offsetX: number, offsetY: number): FlickDirection {
  if (Math.hypot(offsetX, offsetY) < MIN_FLICK_DISTANCE) return 'center';
  if (Math.abs(offsetX) > Math.abs(offsetY)) return offsetX < 0 ? 'left' : 'right';
  return offsetY < 0 ? 'up' : 'down';
}

/** Replaces the last kana of `text` with its next form: は, ば, ぱ, then は again. */
export function cycleVoicing(text: string): string {
  const lastKana = text.slice(-1);
  if (lastKana === '') return text;
  const unvoicedKana = lastKana.normalize('NFD').charAt(0);
  // A form exists if the kana and the mark compose into one character.
  const forms = VOICING_MARKS.map(mark => (unvoicedKana + mark).normalize('NFC')).filter(
    form => form.length === 1,
  );
  return text.slice(0, -1) + getItemAt(forms, (forms.indexOf(lastKana) + 1) % forms.length);
}

export function applyPadKey(text: string, padKey: PadKey, direction: FlickDirection): string {
  if (padKey === 'backspace') return text.slice(0, -1);
  return padKey === 'voicing' ? cycleVoicing(text) : text + (padKey[direction] ?? '');
}

/** Sound groups in the custom order. */
export const SOUND_GROUPS = [
  'musumefusahose',
  'u',
  'tsu',
  'shi',
  'mo',
  'yu',
  'i',
  'chi',
  'hi',
  'ki',
  'ha',
  'ya',
  'yo',
  'ka',
  'mi',
  'ta',
  'ko',
  'o/wa',
  'wa',
  'na',
  'a',
] as const;

export type SoundGroup = (typeof SOUND_GROUPS)[number];

export const SOUND_GROUP_KANA: Record<SoundGroup, string> = {
  musumefusahose: 'むすめふさほせ',
  u: 'う',
  tsu: 'つ',
  shi: 'し',
  mo: 'も',
  yu: 'ゆ',
  i: 'い',
  chi: 'ち',
  hi: 'ひ',
  ki: 'き',
  ha: 'は',
  ya: 'や',
  yo: 'よ',
  ka: 'か',
  mi: 'み',
  ta: 'た',
  ko: 'こ',
  'o/wa': 'お・を',
  wa: 'わ',
  na: 'な',
  a: 'あ',
};

export const CARD_COUNT = 100;

/** Width over height: a competition card measures 52 × 73 mm. */
export const CARD_ASPECT_RATIO = 52 / 73;

export const KIMARIJI_LENGTHS = [1, 2, 3, 4, 5, 6] as const;

/** One poem. The verse fields separate their phrases with a space. */
export interface Card {
  readonly id: number;
  readonly poetName: string;
  readonly upperVerse: string;
  readonly lowerVerse: string;
  /** In historical kana. */
  readonly upperVerseKana: string;
  /** In historical kana. */
  readonly lowerVerseKana: string;
  /** As pronounced. */
  readonly upperVerseReading: string;
  /** As printed: the lower verse in unvoiced hiragana, without spaces. */
  readonly torifudaText: string;
  /** In historical kana. */
  readonly kimariji: string;
  /** As pronounced: the shortest unique prefix of `upperVerseReading`. */
  readonly kimarijiReading: string;
  /** Other spellings in use. */
  readonly kimarijiAliases: readonly string[];
  readonly kimarijiLength: number;
  readonly soundGroup: SoundGroup;
  readonly groupOrder: number;
  readonly canonicalOrder: number;
}

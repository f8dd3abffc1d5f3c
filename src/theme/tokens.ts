const PALETTE = {
  white: '#FFFFFF',
  gray50: '#F2F4F3',
  gray75: '#F1F3F2',
  gray100: '#E3E7E5',
  gray400: '#A2ABA6',
  gray600: '#606864',
  gray750: '#3B423E',
  gray800: '#303633',
  gray850: '#262B29',
  gray900: '#1D211F',
  gray925: '#181B1A',
  gray950: '#131615',
  green50: '#E8F5EE',
  green200: '#9FD4B8',
  green400: '#4CC38A',
  green550: '#2F7550',
  green600: '#14784C',
  green700: '#22593C',
  green900: '#143124',
  green950: '#06281A',
  red50: '#FDEEEB',
  red300: '#FF8069',
  red600: '#C8341F',
  red700: '#B02A17',
  red900: '#3A1C16',
  gold100: '#FFF3C4',
  gold300: '#F5D565',
  gold700: '#7D5E00',
  gold900: '#37300F',
  ivory50: '#FCFAF2',
  ivory100: '#EDE9DA',
  olive100: '#E4E2C6',
  olive900: '#262A1F',
};

const LIGHT_COLORS = {
  background: PALETTE.white,
  elevated: PALETTE.white,
  foreground: PALETTE.gray925,
  mutedForeground: PALETTE.gray600,
  muted: PALETTE.gray50,
  /** A key or a selected segment on a `muted` surface. */
  control: PALETTE.white,
  switchThumb: PALETTE.white,
  divider: PALETTE.gray100,
  backdrop: '#00000059',
  primary: PALETTE.green600,
  primaryForeground: PALETTE.white,
  /** Between `primary` and `primaryMuted`. For fills without text. */
  primarySoft: PALETTE.green200,
  primaryMuted: PALETTE.green50,
  destructive: PALETTE.red600,
  destructiveMuted: PALETTE.red50,
  achievement: PALETTE.gold700,
  achievementMuted: PALETTE.gold100,
  cardBackground: PALETTE.ivory50,
  cardBorder: PALETTE.green700,
  cardForeground: PALETTE.gray925,
  /** Red on `cardBackground`, which is light in both schemes. */
  cardDestructive: PALETTE.red700,
  boardBackground: PALETTE.olive100,
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type RoleColors = Record<ColorRole, string>;

const DARK_COLORS: RoleColors = {
  background: PALETTE.gray950,
  elevated: PALETTE.gray900,
  foreground: PALETTE.gray75,
  mutedForeground: PALETTE.gray400,
  muted: PALETTE.gray850,
  control: PALETTE.gray750,
  switchThumb: PALETTE.white,
  divider: PALETTE.gray800,
  backdrop: '#00000073',
  primary: PALETTE.green400,
  primaryForeground: PALETTE.green950,
  primarySoft: PALETTE.green700,
  primaryMuted: PALETTE.green900,
  destructive: PALETTE.red300,
  destructiveMuted: PALETTE.red900,
  achievement: PALETTE.gold300,
  achievementMuted: PALETTE.gold900,
  cardBackground: PALETTE.ivory100,
  cardBorder: PALETTE.green550,
  cardForeground: PALETTE.gray925,
  cardDestructive: PALETTE.red700,
  boardBackground: PALETTE.olive900,
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** One family for each weight, because Android selects a font file by family name. */
export const FONT_FAMILIES = {
  sans: 'PretendardJP-Regular',
  sansSemibold: 'PretendardJP-SemiBold',
  sansBold: 'PretendardJP-Bold',
  verse: 'ShipporiMincho-Bold',
};

/** Styles, not classes: NativeWind maps its shadow classes to Android's much darker elevation. */
export const SHADOWS = {
  control: { boxShadow: '0 1px 3px #0000001A' },
  panel: { boxShadow: '0 4px 16px #0000000D' },
  card: { boxShadow: '0 8px 24px #00000024' },
};

/** Returns the name of the CSS variable through which Tailwind classes read `role`. */
export function getColorVariable(role: string): string {
  return `--color-${role}`;
}

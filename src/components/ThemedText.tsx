import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  metricLarge: 'font-sans-bold text-metric-large',
  metric: 'font-sans-bold text-metric',
  screenTitle: 'font-sans-bold text-screen-title',
  rowTitle: 'font-sans-semibold text-row-title',
  paragraph: 'font-sans text-paragraph',
  label: 'font-sans-semibold text-label',
  footnoteStrong: 'font-sans-semibold text-footnote',
  footnote: 'font-sans text-footnote',
  caption: 'font-sans text-caption',
  verseLarge: 'font-verse text-metric',
  verse: 'font-verse text-screen-title',
  verseSmall: 'font-verse text-paragraph',
};

export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  mutedForeground: 'text-muted-foreground',
  background: 'text-background',
  primary: 'text-primary',
  primaryForeground: 'text-primary-foreground',
  destructive: 'text-destructive',
  achievement: 'text-achievement',
  cardForeground: 'text-card-foreground',
};

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;
export type TextVariant = keyof typeof VARIANT_CLASSES;

export const MAX_FONT_SCALE = 1.6;

export const textStyles = StyleSheet.create({
  // Android otherwise pads text by the font's tallest glyph, which misaligns Japanese fonts.
  unpadded: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isTabular?: boolean;
  /** Announces changes of the text on Android. `Text` ignores `aria-live`. */
  isLive?: boolean;
}

export function ThemedText({
  variant = 'paragraph',
  color = 'foreground',
  isTabular = false,
  isLive = false,
  className,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      accessibilityLiveRegion={isLive ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], TEXT_COLOR_CLASSES[color], className)}
      style={[textStyles.unpadded, isTabular && textStyles.tabular, style]}
      {...textProps}
    />
  );
}

import memoize from 'lodash-es/memoize';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES } from '../../theme/tokens';
import { TEXT_COLOR_CLASSES, type TextColor } from '../ThemedText';

/** The verse font's own line height, in em. */
const FONT_LINE_HEIGHT = 1.448;

/** Cached, because the 150 columns of a board share one size. */
const getStyles = memoize(
  (fontSize: number, lineHeight: number) => {
    // iOS takes all of a tighter line height from above the glyphs, which clips the first kana.
    const offset =
      Platform.OS === 'ios' ? Math.max(fontSize * FONT_LINE_HEIGHT - lineHeight, 0) / 2 : 0;
    return StyleSheet.create({
      column: {
        fontFamily: FONT_FAMILIES.verse,
        fontSize,
        lineHeight,
        textAlign: 'center' as const,
        includeFontPadding: false,
        paddingTop: offset,
        marginBottom: -offset,
      },
    });
  },
  (fontSize, lineHeight) => `${fontSize}/${lineHeight}`,
);

interface Props {
  text: string;
  fontSize: number;
  lineHeight: number;
  color?: TextColor;
}

/** One column of verse as a single text node. Its size ignores the system font scale. */
export function VerticalText({
  text,
  fontSize,
  lineHeight,
  color = 'cardForeground',
}: Props): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      className={TEXT_COLOR_CLASSES[color]}
      style={getStyles(fontSize, lineHeight).column}
    >
      {Array.from(text).join('\n')}
    </Text>
  );
}

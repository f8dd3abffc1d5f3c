import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { type TextColor, ThemedText } from '../ThemedText';

/** The verse font's own line height, in em. */
const FONT_LINE_HEIGHT = 1.448;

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
  // iOS takes all of a tighter line height from above the glyphs, which clips the first kana.
  const offset =
    Platform.OS === 'ios' ? Math.max(fontSize * FONT_LINE_HEIGHT - lineHeight, 0) / 2 : 0;
  return (
    <ThemedText
      variant="verse"
      color={color}
      allowFontScaling={false}
      className="text-center"
      style={{ fontSize, lineHeight, paddingTop: offset, marginBottom: -offset }}
    >
      {Array.from(text).join('\n')}
    </ThemedText>
  );
}

import type { ReactNode } from 'react';

import { type TextColor, ThemedText } from '../ThemedText';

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
    <ThemedText
      variant="verse"
      color={color}
      allowFontScaling={false}
      className="text-center"
      style={{ fontSize, lineHeight }}
    >
      {Array.from(text).join('\n')}
    </ThemedText>
  );
}

import type { ReactNode } from 'react';

import { ThemedText } from '../ThemedText';

/** The reading panel is too narrow for a larger scale. */
const MAX_PANEL_FONT_SCALE = 1.3;

export function PanelHint({ text }: { text: string }): ReactNode {
  return (
    <ThemedText
      variant="footnote"
      color="mutedForeground"
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      className="text-center"
    >
      {text}
    </ThemedText>
  );
}

import type { ReactNode } from 'react';

import { ThemedText } from '../ThemedText';

/** Shows `kimariji` with its last kana, which decides the card, marked. */
export function DecidingKanaText({ kimariji }: { kimariji: string }): ReactNode {
  return (
    <ThemedText variant="verse">
      {kimariji.slice(0, -1)}
      <ThemedText variant="verse" color="primary" className="underline">
        {kimariji.slice(-1)}
      </ThemedText>
    </ThemedText>
  );
}

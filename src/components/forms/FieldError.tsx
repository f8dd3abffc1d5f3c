import type { ReactNode } from 'react';

import { ThemedText } from '../ThemedText';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <ThemedText role="alert" isLive variant="footnote" color="destructive" className="mt-1.5">
      {message}
    </ThemedText>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips that scrolls under the screen's gutters. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-gutter"
    >
      {children}
    </ScrollView>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-gutter pb-6">
      {children}
    </ScrollView>
  );
}

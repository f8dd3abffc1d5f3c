import type { ReactNode } from 'react';

import { Section } from '../layout/Section';
import { ThemedText } from '../ThemedText';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

interface Props<Value> extends SegmentedControlProps<Value> {
  hint?: string;
}

/** A `SegmentedControl` under its visible label. */
export function SegmentedField<Value extends string | number>({
  hint,
  ...controlProps
}: Props<Value>): ReactNode {
  return (
    <Section title={controlProps.label}>
      <SegmentedControl {...controlProps} />
      {hint !== undefined && (
        <ThemedText variant="footnote" color="mutedForeground" className="mt-2">
          {hint}
        </ThemedText>
      )}
    </Section>
  );
}

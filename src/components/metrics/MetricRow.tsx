import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Metric } from './Metric';
import { Quantity, Seconds } from './Quantity';

export type MetricItem =
  { label: string; value: string } | { label: string; durationMs: number | null };

/** A line of labelled metrics between two hairlines. It wraps at large text sizes. */
export function MetricRow({ metrics }: { metrics: readonly MetricItem[] }): ReactNode {
  return (
    <View className="mt-4 flex-row flex-wrap gap-3 border-y border-divider py-3.5">
      {metrics.map(metric => (
        <Metric className="grow" key={metric.label} label={metric.label}>
          {'value' in metric ? (
            <Quantity variant="screenTitle" value={metric.value} />
          ) : (
            <Seconds variant="screenTitle" durationMs={metric.durationMs} />
          )}
        </Metric>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSeconds } from '../../domain/time/formatDuration';
import { type TextColor, type TextVariant, ThemedText } from '../ThemedText';

export const MISSING_VALUE = '–';

interface TextOptions {
  variant?: TextVariant;
  color?: TextColor;
}

interface QuantityProps extends TextOptions {
  value: string;
  unit?: string;
}

/** A value with its unit in smaller, muted type. */
export function Quantity({ value, unit, variant = 'rowTitle', color }: QuantityProps): ReactNode {
  return (
    <View className="flex-row items-baseline gap-0.5">
      <ThemedText isTabular variant={variant} color={color}>
        {value}
      </ThemedText>
      {unit !== undefined && (
        <ThemedText
          variant={variant === 'metricLarge' ? 'screenTitle' : 'footnoteStrong'}
          color="mutedForeground"
        >
          {unit}
        </ThemedText>
      )}
    </View>
  );
}

interface SecondsProps extends TextOptions {
  durationMs: number | null;
}

export function Seconds({ durationMs, variant, color }: SecondsProps): ReactNode {
  const { t } = useTranslation();
  if (durationMs === null)
    return <Quantity value={MISSING_VALUE} variant={variant} color="mutedForeground" />;
  return (
    <Quantity
      value={formatSeconds(durationMs)}
      unit={t('units.secondSymbol')}
      variant={variant}
      color={color}
    />
  );
}

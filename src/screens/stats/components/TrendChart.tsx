import { clsx } from 'clsx';
import minBy from 'lodash-es/minBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Seconds } from '../../../components/metrics/Quantity';
import { ThemedText } from '../../../components/ThemedText';
import { getItemAt } from '../../../domain/collections/getItemAt';
import type { Trend } from '../../../domain/statistics/trend';
import { formatSeconds } from '../../../domain/time/formatDuration';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useToday } from '../../../hooks/useToday';
import { ScrubArea } from './ScrubArea';
import { TrendCanvas } from './TrendCanvas';

export function TrendChart({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useToday();
  const [plotSize, handlePlotLayout] = useMeasuredSize();
  const [touchedDate, setTouchedDate] = useState<LocalDate>();

  const { points, ticks } = trend;
  const firstPoint = getItemAt(points, 0);
  const lastPoint = getItemAt(points, points.length - 1);
  const selectedPoint = points.find(point => point.localDate === touchedDate) ?? lastPoint;
  const firstDate = formatDate(firstPoint.localDate, 'fullDate');
  const lastDate = formatDate(lastPoint.localDate, 'fullDate');
  const summary = t('stats.trendSummary', {
    count: points.length,
    firstDate,
    lastDate,
    firstSeconds: formatSeconds(firstPoint.averageMs),
    lastSeconds: formatSeconds(lastPoint.averageMs),
  });

  return (
    <View accessible role="img" aria-label={summary}>
      <View className="flex-row items-baseline gap-2">
        <Seconds variant="metric" durationMs={selectedPoint.averageMs} />
        <ThemedText variant="footnoteStrong" color="mutedForeground">
          {selectedPoint.localDate === today
            ? t('dates.today')
            : formatDate(selectedPoint.localDate, 'fullDate')}
        </ThemedText>
      </View>
      <View className="ml-11 mr-2 mt-4 h-[124px]" onLayout={handlePlotLayout}>
        {ticks.map(({ valueMs, y }) => (
          <View
            key={valueMs}
            className="absolute -left-11 right-0 -mt-2 h-4 flex-row items-center"
            style={{ top: `${y * 100}%` }}
          >
            <ThemedText
              variant="caption"
              color="mutedForeground"
              allowFontScaling={false}
              className="w-10"
            >
              {t('units.seconds', { seconds: valueMs / 1000 })}
            </ThemedText>
            <View className="h-px flex-1 bg-divider" />
          </View>
        ))}
        {plotSize && (
          <TrendCanvas points={points} selectedPoint={selectedPoint} plotSize={plotSize} />
        )}
        <ScrubArea
          onScrub={x => setTouchedDate(minBy(points, point => Math.abs(point.x - x))?.localDate)}
        />
      </View>
      <View
        className={clsx(
          'ml-10 mt-2 flex-row',
          points.length > 1 ? 'justify-between' : 'justify-center',
        )}
      >
        <ThemedText variant="caption" color="mutedForeground">
          {firstDate}
        </ThemedText>
        {points.length > 1 && (
          <ThemedText variant="caption" color="mutedForeground">
            {lastDate}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

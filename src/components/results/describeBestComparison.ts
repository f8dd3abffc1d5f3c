import type { TFunction } from 'i18next';

import { formatSeconds } from '../../domain/time/formatDuration';

export function describeBestComparison(
  t: TFunction,
  valueMs: number,
  previousBestMs: number | null,
): string {
  if (previousBestMs === null) return t('result.firstBest');
  if (valueMs === previousBestMs) return t('result.tiedWithBest');
  const seconds = formatSeconds(Math.abs(valueMs - previousBestMs));
  return t(valueMs < previousBestMs ? 'result.fasterThanBest' : 'result.slowerThanBest', {
    seconds,
  });
}

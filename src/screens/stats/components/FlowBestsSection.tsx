import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/layout/Section';
import { Quantity } from '../../../components/metrics/Quantity';
import { ValueRow } from '../../../components/metrics/ValueRow';
import type { FlowBest } from '../../../domain/flow/flowSession';
import { formatClock } from '../../../domain/time/formatDuration';

export function FlowBestsSection({ flowBests }: { flowBests: readonly FlowBest[] }): ReactNode {
  const { t } = useTranslation();
  if (flowBests.length === 0) return null;
  return (
    <Section title={t('stats.bestFlow')}>
      {flowBests.map(({ cardCount, totalMs }) => (
        <ValueRow key={cardCount} label={t('units.cardCount', { count: cardCount })}>
          <Quantity value={formatClock(totalMs)} />
        </ValueRow>
      ))}
    </Section>
  );
}

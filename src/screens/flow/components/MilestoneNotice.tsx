import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/feedback/Notice';
import { getNextMilestoneMs } from '../../../domain/flow/flowResult';
import { formatMinutes, formatSeconds } from '../../../domain/time/formatDuration';

export function MilestoneNotice({ bestMs }: { bestMs: number }): ReactNode {
  const { t } = useTranslation();
  const milestoneMs = getNextMilestoneMs(bestMs);
  const message =
    milestoneMs === null
      ? t('flow.milestonesPassed')
      : t('flow.milestone', {
          time: formatMinutes(milestoneMs),
          seconds: formatSeconds(bestMs - milestoneMs),
        });
  return <Notice message={message} />;
}

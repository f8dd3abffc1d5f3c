import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/feedback/Notice';
import type { DuplicateCard } from '../../../domain/layouts/layoutRules';
import { formatDuplicate } from '../formatSlots';

export function DuplicateNotices({
  duplicates,
}: {
  duplicates: readonly DuplicateCard[];
}): ReactNode {
  const { t } = useTranslation();
  const [firstDuplicate, ...otherDuplicates] = duplicates;
  return (
    <>
      {firstDuplicate && <Notice isError message={formatDuplicate(t, firstDuplicate)} />}
      {otherDuplicates.length > 0 && (
        <Notice message={t('layouts.moreDuplicates', { count: otherDuplicates.length })} />
      )}
    </>
  );
}

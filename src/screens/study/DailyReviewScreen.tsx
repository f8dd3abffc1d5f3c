import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLinkRow } from '../../components/cards/CardLinkRow';
import { ActionButton } from '../../components/controls/ActionButton';
import { Badge } from '../../components/feedback/Badge';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { sortItemsByCustomOrder } from '../../domain/cards/customOrder';
import { getCard } from '../../domain/cards/deck';
import type { DailyReview } from '../../domain/study/dailyReview';
import { createDrillConfig } from '../../domain/trainer/drillConfig';
import { useDailyReview } from '../../hooks/studyQueries';
import { useFormatDate } from '../../hooks/useFormatDate';
import type { ScreenProps } from '../../navigation/types';

export function DailyReviewScreen({ navigation }: ScreenProps<'DailyReview'>): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const reviewQuery = useDailyReview();
  const cardIds = reviewQuery.data?.items.map(item => item.cardId) ?? [];

  function renderReview({ items, nextDueDate }: DailyReview): ReactNode {
    if (items.length > 0) {
      return sortItemsByCustomOrder(items).map(({ cardId, reason }) => (
        <CardLinkRow key={cardId} card={getCard(cardId)}>
          <Badge label={t(`review.reasons.${reason}`)} />
        </CardLinkRow>
      ));
    }
    const action = {
      label: t('review.openLessons'),
      onPress: () => navigation.navigate('LessonList'),
    };
    if (nextDueDate === null)
      return (
        <EmptyState title={t('review.newTitle')} message={t('review.newMessage')} action={action} />
      );
    return (
      <EmptyState
        title={t('review.doneTitle')}
        message={t('review.nextDue', { date: formatDate(nextDueDate, 'dayMonth') })}
        action={action}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('review.title')}
      footer={
        cardIds.length > 0 && (
          <ActionButton
            label={t('review.start', { count: cardIds.length })}
            onPress={() => navigation.navigate('TrainerRun', createDrillConfig(cardIds))}
            className="flex-1"
          />
        )
      }
    >
      <QueryContent query={reviewQuery}>{renderReview}</QueryContent>
    </ScreenLayout>
  );
}

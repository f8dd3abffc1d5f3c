import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Scissors from 'lucide-react-native/icons/scissors';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../../components/controls/MenuRow';
import { Section } from '../../../components/layout/Section';
import { countLearnedCards } from '../../../domain/study/lessons';
import { useCompletedLessonIds, useDailyReview } from '../../../hooks/studyQueries';
import { useSetting } from '../../../hooks/useSettings';

export function StudyRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: review } = useDailyReview();
  const { data: completedLessonIds } = useCompletedLessonIds();
  const { opponentLevel } = useSetting('practiceMatchSetup');

  function formatReviewState(): string | undefined {
    if (review && review.items.length > 0)
      return t('units.cardCount', { count: review.items.length });
    return review?.nextDueDate ? t('home.reviewDone') : undefined;
  }

  return (
    <Section title={t('home.study')}>
      <MenuRow
        icon={Target}
        title={t('review.title')}
        value={formatReviewState()}
        onPress={() => navigation.navigate('DailyReview')}
      />
      <MenuRow
        icon={BookOpen}
        title={t('lessons.title')}
        value={
          completedLessonIds &&
          t('lessons.progress', { cardCount: countLearnedCards(completedLessonIds) })
        }
        onPress={() => navigation.navigate('LessonList')}
      />
      <MenuRow
        icon={Scissors}
        title={t('modes.kimarijiChange')}
        onPress={() => navigation.navigate('ChangeSetup')}
      />
      <MenuRow
        icon={Swords}
        title={t('modes.practiceMatch')}
        value={t('practice.level', { level: opponentLevel })}
        onPress={() => navigation.navigate('PracticeMatchSetup')}
      />
    </Section>
  );
}
